// What a pad looks like: its number, waveform and name, or an outline while it is empty.
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { getSourceName } from '../../project/lookups';
import type { PadSlot, Project } from '../../project/schema';
import type { ColorName } from '../../theme/colors';
import { RULE_WIDTH, SPACING } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/useColors';
import { SourceWaveform } from '../beat/SourceWaveform';
import { Icon } from '../controls/Icon';
import { DENSE_TEXT_SCALE, Text } from '../controls/Text';
import { useOpenProject } from '../studio/useOpenProject';

const MAXIMUM_WAVEFORM_HEIGHT = 44;
const TONES = {
  resting: { fillColor: 'surfaceRaised', foregroundColor: 'text' },
  selected: { fillColor: 'text', foregroundColor: 'background' },
  sounding: { fillColor: 'accent', foregroundColor: 'onAccent' },
} as const satisfies Record<string, Record<'fillColor' | 'foregroundColor', ColorName>>;

export function describePad(project: Project, pad: PadSlot): string {
  return `Pad ${pad.index + 1}, ${pad.sampleId === undefined ? 'empty' : getSourceName(project, pad.id)}`;
}

type PadFaceProps = Readonly<{ pad: PadSlot; tone: keyof typeof TONES }>;

export const PadFace = memo(function PadFace({ pad, tone }: PadFaceProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const name = useOpenProject((project) => getSourceName(project, pad.id));
  const { fillColor, foregroundColor } = TONES[tone];
  const isEmpty = pad.sampleId === undefined;
  const outline = [styles.empty, tone !== 'resting' && { borderColor: colors[fillColor] }];
  return (
    <View style={[styles.face, isEmpty ? outline : { backgroundColor: colors[fillColor] }]}>
      <Text
        variant="scale"
        color={isEmpty || tone === 'resting' ? 'textSecondary' : foregroundColor}
        maxFontSizeMultiplier={1}
      >
        {pad.index + 1}
      </Text>
      {isEmpty ? (
        <View style={styles.add}>
          <Icon name="add" color="textSecondary" />
        </View>
      ) : (
        <>
          <SourceWaveform sourceId={pad.id} color={foregroundColor} style={styles.waveform} />
          <Text
            variant="button"
            weight="medium"
            color={foregroundColor}
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={DENSE_TEXT_SCALE}
          >
            {name}
          </Text>
        </>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  face: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: SPACING.sm - RULE_WIDTH,
    paddingVertical: SPACING.xs,
    justifyContent: 'space-between',
    overflow: 'hidden',
  },
  empty: { borderWidth: RULE_WIDTH, borderColor: colors.border },
  add: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  waveform: { flex: 1, maxHeight: MAXIMUM_WAVEFORM_HEIGHT, marginVertical: SPACING.xs },
}));
