// Keeps the system's edge gestures away from the keys, pads or sliders that it is laid over.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useMeasuredSize } from '../controls/useMeasuredSize';

/** Fills its parent and takes no touches. A screen has at most one. */
export function GestureExclusionArea(): ReactElement {
  const { appWindow } = useRuntime().ports;
  const view = useRef<View>(null);
  const [size, handleLayout] = useMeasuredSize();
  const windowHeight = useWindowDimensions().height;
  useFocusEffect(
    useCallback(() => {
      view.current?.measureInWindow((_left, top) =>
        appWindow.setGestureExclusion(top, Math.min(size.height, windowHeight - top)),
      );
      return () => appWindow.setGestureExclusion(0, 0);
    }, [appWindow, size, windowHeight]),
  );
  return <View ref={view} collapsable={false} onLayout={handleLayout} style={styles.area} />;
}

const styles = StyleSheet.create({ area: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
