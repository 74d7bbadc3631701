// Where a take goes, and the pitch correction that it gets there.
import { useState, type ReactElement } from 'react';
import { findById } from '../../core/arrays';
import { KEY_NAMES, SCALE_CHOICES, SCALES } from '../../core/scales';
import { RETUNE, STRENGTH } from '../../mixer/effects/vocalEffects';
import type { PitchSettings } from '../../recording/renderCorrectedCopy';
import type { TakeDestination } from '../../runtime/recording/createTakeSender';
import { ChoiceSheet } from '../controls/ChoiceSheet';
import { PropertyLink, PropertyRow } from '../controls/PropertyList';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Slider } from '../controls/Slider';
import { Switch } from '../controls/Switch';
import { useOpenProject } from '../studio/useOpenProject';

const KIND_CHOICES = [
  { value: 'pad', label: 'Pad' },
  { value: 'library', label: 'Library' },
  { value: 'track', label: 'Track' },
  { value: 'channel', label: 'Channel' },
] as const;
const KEY_CHOICES = KEY_NAMES.map((value) => ({ value, label: value }));
const NEW_CHANNEL = { value: '', label: 'New channel' };
/** Tight, but a slide into a note still gets through. */
const DEFAULT_RETUNE_MS = 25;

function PitchRows({
  pitch,
  onChange,
}: Readonly<{ pitch: PitchSettings; onChange: (pitch: PitchSettings) => void }>): ReactElement {
  const [openSheet, setOpenSheet] = useState<'key' | 'scale'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <PropertyLink label="Key" value={pitch.key} onPress={() => setOpenSheet('key')} />
      <PropertyLink label="Scale" value={SCALES[pitch.scale].label} onPress={() => setOpenSheet('scale')} />
      <PropertyRow label="Strength">
        <Slider
          definition={STRENGTH}
          value={pitch.strength}
          onCommit={(strength) => onChange({ ...pitch, strength })}
        />
      </PropertyRow>
      <PropertyRow label="Retune">
        <Slider
          definition={RETUNE}
          value={pitch.retuneMs}
          onCommit={(retuneMs) => onChange({ ...pitch, retuneMs })}
        />
      </PropertyRow>
      {openSheet === 'key' && (
        <ChoiceSheet
          overline="Pitch correction"
          title="Key"
          choices={KEY_CHOICES}
          value={pitch.key}
          onChange={(key) => onChange({ ...pitch, key })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'scale' && (
        <ChoiceSheet
          overline="Pitch correction"
          title="Scale"
          choices={SCALE_CHOICES}
          value={pitch.scale}
          onChange={(scale) => onChange({ ...pitch, scale })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

type DestinationRowsProps = Readonly<{
  destination: TakeDestination;
  onChange: (destination: TakeDestination) => void;
}>;

export function DestinationRows({ destination, onChange }: DestinationRowsProps): ReactElement {
  const { channels, key, scale } = useOpenProject((project) => project);
  const [isChoosingChannel, setIsChoosingChannel] = useState(false);
  const { kind, channelId, pitch } = destination;
  const setPitch = (next: PitchSettings | undefined): void => onChange({ ...destination, pitch: next });
  return (
    <>
      <PropertyRow label="Send to">
        <SegmentedControl
          label="Send to"
          choices={KIND_CHOICES}
          value={kind}
          onChange={(next) => onChange({ ...destination, kind: next })}
        />
      </PropertyRow>
      {kind === 'channel' && (
        <PropertyLink
          label="Channel"
          value={findById(channels, channelId)?.name ?? NEW_CHANNEL.label}
          onPress={() => setIsChoosingChannel(true)}
        />
      )}
      <PropertyRow label="Pitch">
        <Switch
          label="Correct to the scale"
          value={pitch !== undefined}
          onChange={(isOn) =>
            setPitch(isOn ? { key, scale, strength: 1, retuneMs: DEFAULT_RETUNE_MS } : undefined)
          }
        />
      </PropertyRow>
      {pitch && <PitchRows pitch={pitch} onChange={setPitch} />}
      {isChoosingChannel && (
        <ChoiceSheet
          overline="Send to"
          title="Channel"
          choices={[NEW_CHANNEL, ...channels.map(({ id, name }) => ({ value: id, label: name }))]}
          value={channelId ?? NEW_CHANNEL.value}
          onChange={(id) => onChange({ ...destination, channelId: id || undefined })}
          onClose={() => setIsChoosingChannel(false)}
        />
      )}
    </>
  );
}
