// Shows drawings of a sound: a canvas that follows knob drags with no React commit, and a static thumbnail.
import { Path } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import Svg, { Path as SvgPath } from 'react-native-svg';
import { findById } from '../../core/arrays';
import type { Instrument } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useColors } from '../../theme/useColors';
import { SkiaPanel } from '../controls/SkiaPanel';
import { useMeasuredSize, type Size } from '../controls/useMeasuredSize';
import type { Drawing, Frame } from './soundDrawings';

const EMPTY_PATH = 'M0 0';
const LINE_WIDTH = 1.5;
const THUMBNAIL_INSET = 2;

type SoundCanvasProps = Readonly<{
  instrumentId: string;
  /** Must keep its identity between renders. */
  listDrawings: (instrument: Instrument, size: Size) => readonly Drawing[];
}>;

function joinDrawings(drawings: readonly Drawing[]): Required<Drawing> {
  const joinLayer = (layer: keyof Drawing): string =>
    drawings.map((drawing) => drawing[layer] ?? '').join('') || EMPTY_PATH;
  return {
    area: joinLayer('area'),
    thinLines: joinLayer('thinLines'),
    line: joinLayer('line'),
    handles: joinLayer('handles'),
  };
}

/** Fills its parent. */
export function SoundCanvas({ instrumentId, listDrawings }: SoundCanvasProps): ReactElement {
  const { audibleProject } = useRuntime().session;
  const colors = useColors();
  const [size, handleLayout] = useMeasuredSize();
  const drawing = useSharedValue(joinDrawings([]));

  useEffect(() => {
    let drawnInstrument: Instrument | undefined;
    function redrawSound(): void {
      const instrument = findById(audibleProject.getState().project?.instruments ?? [], instrumentId);
      if (instrument && instrument !== drawnInstrument)
        drawing.set(joinDrawings(listDrawings(instrument, size)));
      drawnInstrument = instrument;
    }
    redrawSound();
    return audibleProject.subscribe(redrawSound);
  }, [audibleProject, drawing, instrumentId, listDrawings, size]);

  const area = useDerivedValue(() => drawing.get().area);
  const thinLines = useDerivedValue(() => drawing.get().thinLines);
  const line = useDerivedValue(() => drawing.get().line);
  const handles = useDerivedValue(() => drawing.get().handles);
  return (
    <SkiaPanel onLayout={handleLayout} style={styles.canvas}>
      {() => (
        <>
          <Path path={area} color={colors.surfaceActive} />
          <Path path={thinLines} color={colors.textDisabled} style="stroke" strokeWidth={0.75} />
          <Path path={line} color={colors.text} style="stroke" strokeWidth={LINE_WIDTH} strokeJoin="round" />
          <Path path={handles} color={colors.surface} />
          <Path path={handles} color={colors.text} style="stroke" strokeWidth={LINE_WIDTH} />
        </>
      )}
    </SkiaPanel>
  );
}

type SoundThumbnailProps = Size & Readonly<{ draw: (frame: Frame) => Drawing; isInverted?: boolean }>;

export function SoundThumbnail({ width, height, draw, isInverted }: SoundThumbnailProps): ReactElement {
  const colors = useColors();
  const inset = THUMBNAIL_INSET;
  const { area, line } = draw({ x: inset, y: inset, width: width - 2 * inset, height: height - 2 * inset });
  return (
    <Svg width={width} height={height} aria-hidden>
      {area && <SvgPath d={area} fill={isInverted ? colors.textSecondary : colors.surfaceRaised} />}
      <SvgPath
        d={line}
        fill="none"
        stroke={isInverted ? colors.background : colors.text}
        strokeWidth={1.25}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
