// The Tactus mark: three beats drawn as a project's thumbnail, around a dot in the accent colour.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ThumbnailVoices } from '../../project/summary';
import { createThemedStyles } from '../../theme/useColors';
import { ProjectThumbnail } from '../studio/ProjectThumbnail';

const MARK_SIZE = 72;
const DOT_SIZE = 10;
const SILENCE = [0, 0, 0, 0, 0, 0, 0, 0, 0];
const VOICES: ThumbnailVoices = { kick: [0, 0, 127, 0, 0, 90, 0, 0, 110], snare: SILENCE, hat: SILENCE };

export function AppMark(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <ProjectThumbnail voices={VOICES} size={MARK_SIZE} />
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: { alignItems: 'center', justifyContent: 'center' },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.accent,
  },
}));
