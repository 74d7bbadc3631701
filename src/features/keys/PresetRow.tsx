// One preset in a list: the shape of its envelope, its name and its tags.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Preset } from '../../instruments/presets/presetCatalog';
import { getSynthPart } from '../../instruments/synthParts';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { IconButton } from '../controls/IconButton';
import { AxisGraphic, AxisRow } from '../controls/PropertyList';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { useLayout } from '../controls/useLayout';
import { SoundThumbnail } from './SoundCanvas';
import { drawEnvelope } from './soundDrawings';

const ROW_HEIGHT = 54;

type PresetRowProps = Readonly<{
  preset: Preset;
  isSelected: boolean;
  isEdited?: boolean;
  onPress: () => void;
  onShowActions?: () => void;
}>;

export function PresetRow({
  preset,
  isSelected,
  isEdited,
  onPress,
  onShowActions,
}: PresetRowProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const color = isSelected ? 'background' : 'text';
  const tags = isSelected && isEdited ? 'Edited' : preset.tags.join(' · ');
  const { values } = getSynthPart(preset.sound);
  const envelope = (
    <View style={styles.row}>
      <AxisGraphic>
        <SoundThumbnail
          width={76}
          height={32}
          draw={(frame) => drawEnvelope(frame, values)}
          isInverted={isSelected}
        />
      </AxisGraphic>
    </View>
  );
  return (
    <View>
      <Touchable
        accessibilityRole="radio"
        accessibilityLabel={preset.name}
        accessibilityHint={tags}
        aria-checked={isSelected}
        pressedColor={isSelected ? 'textSecondary' : undefined}
        onPress={onPress}
        style={isSelected && styles.selected}
      >
        <AxisRow leading={envelope}>
          <View style={[hasLargeText ? styles.stack : styles.row, onShowActions && styles.rowWithActions]}>
            <Text variant="item" color={color} style={!hasLargeText && styles.name}>
              {preset.name}
            </Text>
            <Text
              variant="button"
              color={isSelected ? color : 'textSecondary'}
              style={!hasLargeText && styles.tags}
            >
              {tags}
            </Text>
          </View>
        </AxisRow>
      </Touchable>
      {onShowActions && (
        <IconButton
          icon="more"
          color={color}
          label={`${preset.name} actions`}
          onPress={onShowActions}
          style={styles.actions}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  selected: { backgroundColor: colors.text },
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stack: { paddingVertical: SPACING.sm },
  rowWithActions: { paddingRight: SPACING.xxl + SPACING.sm },
  name: { flex: 1 },
  tags: { maxWidth: '50%', textAlign: 'right' },
  actions: { position: 'absolute', right: SPACING.xs, top: (ROW_HEIGHT - TOUCH_TARGET) / 2 },
}));
