// A Skia canvas that knows its size and exists only while its screen is focused, since each one costs a surface.
import { useIsFocused } from '@react-navigation/native';
import { Canvas, useFont, useTypeface, type SkFont, type SkTypeface } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import monoMediumFile from '../../../assets/fonts/IBMPlexMono-Medium.ttf';
import monoFile from '../../../assets/fonts/IBMPlexMono-Regular.ttf';
import serifItalicFile from '../../../assets/fonts/CMUSerif-Italic.ttf';
import serifFile from '../../../assets/fonts/CMUSerif-Roman.ttf';
import { useMeasuredSize, type Size } from './useMeasuredSize';

const FONT_FILES = {
  mono: monoFile,
  monoMedium: monoMediumFile,
  serif: serifFile,
  serifItalic: serifItalicFile,
} as const;

/** Returns null until the file has loaded; Skia's Text accepts that. */
export function useSkiaFont(family: keyof typeof FONT_FILES, size: number): SkFont | null {
  return useFont(FONT_FILES[family], size);
}

/** For a paragraph. Returns null until the file has loaded. */
export function useSkiaTypeface(family: keyof typeof FONT_FILES): SkTypeface | null {
  return useTypeface(FONT_FILES[family]);
}

type SkiaPanelProps = Omit<ViewProps, 'children'> &
  Readonly<{
    /** Skia elements. React contexts do not reach them, so pass colours and fonts in as props. */
    children: (size: Size) => ReactNode;
  }>;

export function SkiaPanel({ children, onLayout, ...viewProps }: SkiaPanelProps): ReactElement {
  const isFocused = useIsFocused();
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View
      collapsable={false}
      {...viewProps}
      onLayout={(event) => {
        handleLayout(event);
        onLayout?.(event);
      }}
    >
      {isFocused && size.width > 0 && size.height > 0 && (
        <View style={styles.layer}>
          <Canvas style={size}>{children(size)}</Canvas>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
