// Pitch bend, modulation, sustain and scale lock. The first three rest again when the panel closes.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { defineLinear, definePercent } from '../../core/parameterBuilders';
import { SCALES } from '../../core/scales';
import { useRuntime } from '../../runtime/RuntimeContext';
import { PropertyRow } from '../controls/PropertyList';
import { Slider } from '../controls/Slider';
import { Switch } from '../controls/Switch';
import { useOpenProject } from '../studio/useOpenProject';

const BEND = defineLinear('bend', 'Bend', 'semitones', [-2, 2], 0);
const MODULATION = definePercent('modulation', 'Modulation', 0);

export function ExpressionPanel({ sourceId }: Readonly<{ sourceId: string }>): ReactElement {
  const { performance, settings } = useRuntime();
  const isFocused = useIsFocused();
  const isScaleLocked = useStore(settings.store, (values) => values.isScaleLocked);
  const scaleName = useOpenProject(({ key, scale }) => `${key} ${SCALES[scale].label.toLowerCase()}`);
  const [modulation, setModulation] = useState(0);
  const [isSustained, setIsSustained] = useState(false);
  const expression = useRef({ bend: 0, modulation: 0 });

  useEffect(() => () => performance.setExpression(sourceId, 0, 0), [performance, sourceId]);

  useEffect(() => {
    if (!isSustained || !isFocused) return undefined;
    performance.setSustain(sourceId, true);
    return () => performance.setSustain(sourceId, false);
  }, [isFocused, isSustained, performance, sourceId]);

  function sendExpression(changes: Partial<typeof expression.current>): void {
    expression.current = { ...expression.current, ...changes };
    performance.setExpression(sourceId, expression.current.bend, expression.current.modulation);
  }

  function commitModulation(value: number): void {
    sendExpression({ modulation: value });
    setModulation(value);
  }

  return (
    <>
      <PropertyRow label="Bend">
        <Slider
          definition={BEND}
          value={0}
          valuePlacement="none"
          onPreview={(bend) => sendExpression({ bend })}
          onCommit={() => sendExpression({ bend: 0 })}
        />
      </PropertyRow>
      <PropertyRow label="Mod">
        <Slider
          definition={MODULATION}
          value={modulation}
          onPreview={(value) => sendExpression({ modulation: value })}
          onCommit={commitModulation}
        />
      </PropertyRow>
      <PropertyRow label="Pedal">
        <Switch label="Sustain" value={isSustained} onChange={setIsSustained} />
      </PropertyRow>
      <PropertyRow label="Scale">
        <Switch
          label={`Lock to ${scaleName}`}
          value={isScaleLocked}
          onChange={(value) => settings.update({ isScaleLocked: value })}
        />
      </PropertyRow>
    </>
  );
}
