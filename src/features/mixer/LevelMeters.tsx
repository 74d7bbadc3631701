// The meters of all visible strips and the master, in one canvas over the faders.
import { DashPathEffect, Path } from '@shopify/react-native-skia';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import type { MeterReading } from '../../audio/AudioEngine';
import { MASTER_STRIP_ID } from '../../project/schema';
import { useColors } from '../../theme/useColors';
import type { ReadableValue } from '../controls/ReadableValue';
import { SkiaPanel } from '../controls/SkiaPanel';
import { useEngineStatus } from '../studio/useEngineStatus';
import {
  buildMeterPaths,
  COLUMN_WIDTH,
  SEGMENT_GAP,
  SEGMENT_HEIGHT,
  type MeterPaths,
  type PositionedMeter,
} from './meterPaths';
import { FADER_TOP, MASTER_GAP, METER_X, SCALE_WIDTH, STRIP_WIDTH } from './mixerMetrics';

const SEGMENT_INTERVALS = [SEGMENT_HEIGHT, SEGMENT_GAP];
/** From the centre of the left column to the right edge of the other. */
const METER_EXTENT = 10;

type LevelMetersProps = Readonly<{
  stripIds: readonly string[];
  scrollX: ReadableValue<number>;
  /** Of the scrolling strips. */
  listWidth: number;
  height: number;
}>;

type MeterLayerProps = Readonly<{
  paths: ReadableValue<MeterPaths>;
  layer: keyof MeterPaths;
  color: string;
  isSegmented?: boolean;
}>;

function MeterLayer({ paths, layer, color, isSegmented }: MeterLayerProps): ReactElement {
  const path = useDerivedValue(() => `M0 0${paths.get()[layer]}`);
  return (
    <Path path={path} style="stroke" strokeWidth={COLUMN_WIDTH} color={color}>
      {isSegmented && <DashPathEffect intervals={SEGMENT_INTERVALS} />}
    </Path>
  );
}

export function LevelMeters({ stripIds, scrollX, listWidth, height }: LevelMetersProps): ReactElement {
  const colors = useColors();
  const readings = useSharedValue<Readonly<Record<string, MeterReading>>>({});
  const wasSilent = useRef(true);
  useEngineStatus(({ meters }) => {
    const isSilent = meters.size === 0;
    if (!isSilent || !wasSilent.current) readings.set(Object.fromEntries(meters));
    wasSilent.current = isSilent;
  });

  const paths = useDerivedValue(() => {
    const readingsById = readings.get();
    const meters: PositionedMeter[] = [
      { x: listWidth + MASTER_GAP + METER_X, reading: readingsById[MASTER_STRIP_ID] },
    ];
    stripIds.forEach((stripId, index) => {
      const x = index * STRIP_WIDTH + METER_X - scrollX.get();
      if (x > -METER_EXTENT && x < listWidth - METER_EXTENT)
        meters.push({ x, reading: readingsById[stripId] });
    });
    return buildMeterPaths(meters, height);
  });

  return (
    <SkiaPanel aria-hidden style={[styles.canvas, { height }]}>
      {() => (
        <>
          <MeterLayer paths={paths} layer="scale" color={colors.surfaceRaised} isSegmented />
          <MeterLayer paths={paths} layer="clipCells" color={colors.surfaceRaised} />
          <MeterLayer paths={paths} layer="peak" color={colors.textDisabled} isSegmented />
          <MeterLayer paths={paths} layer="rms" color={colors.text} isSegmented />
          <MeterLayer paths={paths} layer="hold" color={colors.text} />
          <MeterLayer paths={paths} layer="clipped" color={colors.accent} />
        </>
      )}
    </SkiaPanel>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: FADER_TOP, left: SCALE_WIDTH, right: 0, pointerEvents: 'none' },
});
