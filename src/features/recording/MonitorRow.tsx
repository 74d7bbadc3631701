// Lets the performer hear the input through the effects that the take will get.
import { useEffect, useState, type ReactElement } from 'react';
import { findById } from '../../core/arrays';
import type { Effect } from '../../project/schema';
import { createPitchEffect } from '../../recording/renderCorrectedCopy';
import type { TakeDestination } from '../../runtime/recording/createTakeSender';
import { useRuntime } from '../../runtime/RuntimeContext';
import { PropertyRow } from '../controls/PropertyList';
import { Switch } from '../controls/Switch';
import { useOpenProject } from '../studio/useOpenProject';
import { useInput } from './useInput';

const NO_EFFECTS: readonly Effect[] = [];
/** Constant, so that a change of strength moves a parameter and does not restart the effect. */
const PITCH_EFFECT_ID = 'monitored-pitch';

export function MonitorRow({
  destination: { kind, channelId, pitch },
}: Readonly<{ destination: TakeDestination }>): ReactElement {
  const { playback } = useRuntime();
  const [isRequested, setIsRequested] = useState(false);
  // The speaker would feed back into the microphone, and captured audio is already heard.
  const isOnSpeaker = useInput((state) => (state.route?.kind ?? 'speaker') === 'speaker');
  const isInternal = useInput((state) => state.source?.kind === 'internal');
  const isMonitoring = isRequested && !isOnSpeaker && !isInternal;
  const channelEffects = useOpenProject((project) => {
    const channel = kind === 'channel' ? findById(project.channels, channelId) : undefined;
    return findById(project.strips, channel?.mixerChannelId)?.effects ?? NO_EFFECTS;
  });

  useEffect(() => {
    const effects = pitch
      ? [
          { ...createPitchEffect(pitch), id: PITCH_EFFECT_ID },
          ...channelEffects.filter(({ type }) => type !== 'pitchCorrect'),
        ]
      : channelEffects;
    playback.setMonitor(isMonitoring ? effects : undefined);
  }, [playback, isMonitoring, pitch, channelEffects]);
  useEffect(() => () => playback.setMonitor(undefined), [playback]);

  const note = isOnSpeaker ? 'Off on the speaker · plug in headphones' : undefined;
  return (
    <PropertyRow label="Monitor">
      <Switch
        label="Hear yourself"
        note={note}
        value={isMonitoring}
        isDisabled={isOnSpeaker || isInternal}
        onChange={setIsRequested}
      />
    </PropertyRow>
  );
}
