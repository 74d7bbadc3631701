// The choices of an export. A row appears only where it changes the result.
import type { ReactElement } from 'react';
import type { ExportOptions } from '../../export/exportPlan';
import { PropertyRow } from '../controls/PropertyList';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Switch } from '../controls/Switch';
import { useOpenProject } from '../studio/useOpenProject';

const FORMATS = [
  { value: 16, label: 'WAV 16' },
  { value: 24, label: 'WAV 24' },
  { value: 'midi', label: 'MIDI' },
] as const;
const SAMPLE_RATES = [
  { value: 44100, label: '44.1 kHz' },
  { value: 48000, label: '48 kHz' },
] as const;

type SwitchOption = 'stems' | 'includesBuses' | 'isLoop' | 'includesArpeggiator';

type ExportOptionRowsProps = Readonly<{
  options: ExportOptions;
  onChange: (changes: Partial<ExportOptions>) => void;
  isDisabled: boolean;
}>;

export function ExportOptionRows({ options, onChange, isDisabled }: ExportOptionRowsProps): ReactElement {
  const hasArpeggiator = useOpenProject((project) => project.instruments.some(({ arp }) => arp.on));
  const isAudio = options.format === 'wav';
  const renderSwitch = (
    option: SwitchOption,
    label: string,
    description: string,
    note?: string,
  ): ReactElement => (
    <PropertyRow label={label}>
      <Switch
        label={description}
        note={note}
        value={options[option]}
        onChange={(isOn) => onChange({ [option]: isOn })}
        isDisabled={isDisabled}
      />
    </PropertyRow>
  );
  return (
    <>
      <PropertyRow label="Scope">
        <SegmentedControl
          label="Scope"
          choices={[
            { value: 'pattern', label: `Pattern ${options.patternSlot}` },
            { value: 'arrangement', label: 'Arrangement' },
          ]}
          value={options.scope}
          onChange={(scope) => onChange({ scope })}
          isDisabled={isDisabled}
        />
      </PropertyRow>
      <PropertyRow label="Format">
        <SegmentedControl
          label="Format"
          choices={FORMATS}
          value={isAudio ? options.bitDepth : 'midi'}
          onChange={(value) =>
            onChange(value === 'midi' ? { format: value } : { format: 'wav', bitDepth: value })
          }
          isDisabled={isDisabled}
        />
      </PropertyRow>
      {isAudio && (
        <>
          <PropertyRow label="Sample rate">
            <SegmentedControl
              label="Sample rate"
              choices={SAMPLE_RATES}
              value={options.sampleRate}
              onChange={(sampleRate) => onChange({ sampleRate })}
              isDisabled={isDisabled}
            />
          </PropertyRow>
          {options.scope === 'pattern' && renderSwitch('isLoop', 'Loop', 'Seamless, exact length')}
          {renderSwitch(
            'stems',
            'Stems',
            'One file for each track',
            options.stems ? 'Without bus and master effects' : undefined,
          )}
          {options.stems && renderSwitch('includesBuses', 'Buses', 'Buses and returns too')}
        </>
      )}
      {!isAudio &&
        hasArpeggiator &&
        renderSwitch('includesArpeggiator', 'Arpeggiator', 'Write the notes it plays')}
    </>
  );
}
