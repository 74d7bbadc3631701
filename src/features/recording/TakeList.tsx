// The project's takes, newest first: hear one in place, choose it, or open its options.
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { findById } from '../../core/arrays';
import type { Sample, Take } from '../../project/schema';
import { FORM_ROW_HEIGHT, RULE_WIDTH, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { Icon } from '../controls/Icon';
import { IconButton } from '../controls/IconButton';
import { AxisRow } from '../controls/PropertyList';
import { Text } from '../controls/Text';
import { TextButton } from '../controls/TextButton';
import { Touchable } from '../controls/Touchable';
import { useLayout } from '../controls/useLayout';
import { Waveform } from '../controls/Waveform';
import { formatMinutes } from '../projects/projectText';
import { useOpenProject } from '../studio/useOpenProject';
import { useSamplePeaks } from '../studio/useSamplePeaks';
import { TakeSheet } from './TakeSheet';

const PEAK_COUNT = 90;
const FOLDED_TAKE_COUNT = 3;
const CHECKBOX_SIZE = 20;

type TakeListProps = Readonly<{
  selectedTakeId: string | undefined;
  playingTakeId: string | undefined;
  isDisabled: boolean;
  onSelect: (takeId: string) => void;
  onTogglePlay: (takeId: string) => void;
}>;

function TakeRow({
  take,
  sample,
  ...list
}: TakeListProps & Readonly<{ take: Take; sample: Sample }>): ReactElement {
  const styles = useStyles();
  const { axis, hasLargeText } = useLayout();
  const [isEditing, setIsEditing] = useState(false);
  const peaks = useSamplePeaks(sample, PEAK_COUNT);
  const isSelected = take.id === list.selectedTakeId;
  const isPlaying = take.id === list.playingTakeId;
  const duration = formatMinutes(Math.max(0, sample.durationMs - take.offsetMs) / 1000);
  const name = (
    <Text variant="label" color="textSecondary" numberOfLines={2} style={!hasLargeText && styles.name}>
      {sample.name}
    </Text>
  );
  const playButton = (
    <Touchable
      accessibilityLabel={`${isPlaying ? 'Stop' : 'Play'} ${sample.name}`}
      isDisabled={list.isDisabled}
      onPress={() => list.onTogglePlay(take.id)}
      style={[styles.play, { width: axis - SPACING.md }]}
    >
      <Icon name={isPlaying ? 'stop' : 'play'} size={16} color={list.isDisabled ? 'textDisabled' : 'text'} />
      {!hasLargeText && name}
    </Touchable>
  );
  return (
    <AxisRow leading={playButton} tickTop={FORM_ROW_HEIGHT / 2}>
      {hasLargeText && name}
      <View style={styles.row}>
        <Touchable
          accessibilityRole="radio"
          accessibilityLabel={`${sample.name}, ${duration}`}
          aria-checked={isSelected}
          onPress={() => list.onSelect(take.id)}
          style={styles.choice}
        >
          <Waveform
            peaks={peaks}
            color={isPlaying ? 'accent' : isSelected ? 'text' : 'textDisabled'}
            style={styles.waveform}
          />
          <Text variant="scale" color="textSecondary">
            {duration}
          </Text>
          <View style={[styles.checkbox, isSelected && styles.checked]}>
            {isSelected && <Icon name="check" size={16} color="background" />}
          </View>
        </Touchable>
        <IconButton
          icon="more"
          label={`Options for ${sample.name}`}
          isDisabled={list.isDisabled}
          onPress={() => setIsEditing(true)}
          style={styles.more}
        />
      </View>
      {isEditing && <TakeSheet take={take} sample={sample} onClose={() => setIsEditing(false)} />}
    </AxisRow>
  );
}

export function TakeList(props: TakeListProps): ReactElement {
  const takes = useOpenProject((project) => project.takes);
  const samples = useOpenProject((project) => project.samples);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const shownTakes = [...takes].reverse().slice(0, isUnfolded ? undefined : FOLDED_TAKE_COUNT);
  return (
    <>
      {shownTakes.map((take) => {
        const sample = findById(samples, take.sampleId);
        return sample && <TakeRow key={take.id} take={take} sample={sample} {...props} />;
      })}
      {takes.length > FOLDED_TAKE_COUNT && (
        <AxisRow>
          <TextButton
            icon={isUnfolded ? 'up' : 'down'}
            label={isUnfolded ? 'Show the latest' : `Show all ${takes.length} takes`}
            onPress={() => setIsUnfolded(!isUnfolded)}
          />
        </AxisRow>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  play: {
    height: FORM_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    gap: SPACING.xs,
  },
  name: { flex: 1, textAlign: 'right' },
  row: { flexDirection: 'row', alignItems: 'center' },
  choice: { flex: 1, height: FORM_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  waveform: { flex: 1, height: 32 },
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: RULE_WIDTH,
    borderColor: colors.textDisabled,
  },
  checked: { backgroundColor: colors.text, borderWidth: 0 },
  more: { width: TOUCH_TARGET, marginRight: -SPACING.md },
}));
