// One project in the list: its mark, name, tempo, date and outline. The open project can be played from here.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ProjectSummary } from '../../project/summary';
import { useProject, useRuntime } from '../../runtime/RuntimeContext';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/useColors';
import { BusyBars } from '../controls/BusyBars';
import { Icon } from '../controls/Icon';
import { IconButton } from '../controls/IconButton';
import { AxisRow } from '../controls/PropertyList';
import { HEADING_TEXT_SCALE, Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { useLayout } from '../controls/useLayout';
import { useBarRatio, usePlayhead } from '../studio/Playhead';
import { ProjectThumbnail } from '../studio/ProjectThumbnail';
import { usePlayback } from '../studio/usePlayback';
import { formatMinutes, formatModifiedDate } from './projectText';

const ROW_HEIGHT = 102;
const MAXIMUM_THUMBNAIL_SIZE = 80;
const OUTLINE_HEIGHT = 16;
const OUTLINE_PITCH = 3;
const MAXIMUM_OUTLINE_BARS = 48;

function Outline({
  activity,
  isOpen,
}: Readonly<{ activity: readonly number[]; isOpen: boolean }>): ReactElement {
  const colors = useColors();
  const levels = activity.slice(0, MAXIMUM_OUTLINE_BARS);
  const path = levels
    .map(
      (level, index) =>
        `M${index * OUTLINE_PITCH + 1} ${OUTLINE_HEIGHT}v${-2 - level * (OUTLINE_HEIGHT - 2)}`,
    )
    .join('');
  return (
    <Svg width={levels.length * OUTLINE_PITCH} height={OUTLINE_HEIGHT} aria-hidden>
      <Path d={path} stroke={isOpen ? colors.text : colors.textDisabled} strokeWidth={2} />
    </Svg>
  );
}

function PlayButton({ name }: Readonly<{ name: string }>): ReactElement {
  const styles = useStyles();
  const { playback } = useRuntime();
  const isRunning = usePlayback((state) => state.phase !== 'stopped');
  return (
    <Touchable
      accessibilityLabel={`${isRunning ? 'Stop' : 'Play'} ${name}`}
      onPress={playback.togglePlayback}
      style={styles.button}
    >
      <View style={styles.playSquare}>
        <Icon name={isRunning ? 'stop' : 'play'} />
      </View>
    </Touchable>
  );
}

type ProjectRowProps = Readonly<{
  summary: ProjectSummary;
  isBusy: boolean;
  onOpen: (projectId: string) => void;
  onShowActions: (projectId: string) => void;
}>;

export function ProjectRow({ summary, isBusy, onOpen, onShowActions }: ProjectRowProps): ReactElement {
  const { id, name, tempo, timeSig, updatedAt, thumbnail, activity, durationSeconds, problem } = summary;
  const styles = useStyles();
  const { axis, margin } = useLayout();
  const thumbnailSize = Math.min(MAXIMUM_THUMBNAIL_SIZE, axis - margin - SPACING.md);
  const isOpen = useProject((project) => project.id === id) ?? false;
  const barRatio = useBarRatio(usePlayhead(isOpen), timeSig);
  const details = `${tempo} BPM · ${formatModifiedDate(updatedAt)}`;
  return (
    <View>
      <Touchable
        accessibilityLabel={`Open ${name}`}
        accessibilityHint={problem ?? details}
        pressedColor="surface"
        onPress={() => onOpen(id)}
        longPress={{ label: 'Show actions', onPress: () => onShowActions(id) }}
      >
        <AxisRow
          tickTop={thumbnailSize / 2 + SPACING.xs}
          leading={
            <View style={styles.thumbnail}>
              <ProjectThumbnail
                voices={thumbnail}
                size={thumbnailSize}
                barRatio={isOpen ? barRatio : undefined}
              />
            </View>
          }
        >
          <View style={styles.textBlock}>
            <Text
              variant="name"
              color={problem ? 'textSecondary' : 'text'}
              numberOfLines={2}
              maxFontSizeMultiplier={HEADING_TEXT_SCALE}
              style={styles.name}
            >
              {name}
            </Text>
            {problem ? (
              <Text variant="note" color="textSecondary">
                {problem}
              </Text>
            ) : (
              <>
                <Text variant="label" color="textSecondary">
                  {details}
                </Text>
                <View style={styles.outline}>
                  <Outline activity={activity} isOpen={isOpen} />
                  <Text variant="scale" color="textSecondary">
                    {formatMinutes(durationSeconds)}
                  </Text>
                </View>
              </>
            )}
          </View>
        </AxisRow>
      </Touchable>
      <View style={[styles.buttons, { right: margin - SPACING.xs - SPACING.xxs }]}>
        {isBusy ? (
          <View style={styles.button}>
            <BusyBars />
          </View>
        ) : (
          <IconButton
            icon="more"
            color="textSecondary"
            label={`Actions for ${name}`}
            onPress={() => onShowActions(id)}
          />
        )}
        {isOpen && <PlayButton name={name} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: { paddingTop: SPACING.xs },
  textBlock: {
    minHeight: ROW_HEIGHT,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    paddingRight: TOUCH_TARGET - SPACING.xs,
    gap: SPACING.xxs,
  },
  name: { fontSize: 23 },
  outline: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, marginTop: SPACING.xs },
  buttons: { position: 'absolute', top: 0 },
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  playSquare: { padding: SPACING.xs + SPACING.xxs, backgroundColor: colors.surfaceRaised },
}));
