// The rows that choose the input.
import { useState, type ReactElement } from 'react';
import type { InputChannels } from '../../audio/AudioEngine';
import type { InputKind } from '../../platform/AudioInput';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ChoiceSheet } from '../controls/ChoiceSheet';
import { PropertyLink, PropertyRow } from '../controls/PropertyList';
import { SegmentedControl, type Choice } from '../controls/SegmentedControl';
import { Text } from '../controls/Text';
import { useInput } from './useInput';

const KIND_LABELS: Readonly<Record<InputKind, string>> = {
  microphone: 'Mic',
  external: 'External',
  internal: 'Internal',
};
const CHANNEL_CHOICES: readonly Choice<InputChannels>[] = [
  { value: 'first', label: 'Input 1' },
  { value: 'second', label: 'Input 2' },
  { value: 'stereo', label: 'Stereo' },
];

export function InputRows({ isDisabled }: Readonly<{ isDisabled: boolean }>): ReactElement {
  const { input } = useRuntime();
  const { sources, source, channels, route } = useInput((state) => state);
  const [isChoosingDevice, setIsChoosingDevice] = useState(false);
  const findSource = (kind: InputKind): string | undefined => sources.find((each) => each.kind === kind)?.id;
  const kindChoices = (Object.keys(KIND_LABELS) as InputKind[])
    .filter((kind) => kind !== 'internal' || findSource(kind) !== undefined)
    .map((kind) => ({ value: kind, label: KIND_LABELS[kind], isDisabled: findSource(kind) === undefined }));
  const devices = sources.filter(({ kind }) => kind === source?.kind);
  return (
    <>
      <PropertyRow label="Input">
        <SegmentedControl
          label="Input"
          choices={kindChoices}
          value={source?.kind}
          isDisabled={isDisabled}
          onChange={(kind) => void input.openInput(findSource(kind))}
        />
      </PropertyRow>
      {source && (source.kind === 'external' || devices.length > 1) && (
        <PropertyLink
          label="Device"
          value={source.name}
          isDisabled={isDisabled}
          onPress={() => setIsChoosingDevice(true)}
        />
      )}
      {source && source.channelCount > 1 && (
        <PropertyRow label="Channels">
          <SegmentedControl
            label="Channels"
            choices={CHANNEL_CHOICES}
            value={channels}
            isDisabled={isDisabled}
            onChange={input.setChannels}
          />
        </PropertyRow>
      )}
      {route?.kind === 'bluetooth' && (
        <PropertyRow label="Bluetooth">
          <Text variant="note" color="textSecondary">
            {route.name} adds a delay that varies. Calibrate it in Settings, or use wired headphones for tight
            takes.
          </Text>
        </PropertyRow>
      )}
      {isChoosingDevice && (
        <ChoiceSheet
          overline="Input"
          title="Device"
          choices={devices.map(({ id, name }) => ({ value: id, label: name }))}
          value={source?.id}
          onChange={(id) => void input.openInput(id)}
          onClose={() => setIsChoosingDevice(false)}
        />
      )}
    </>
  );
}
