// The frame of a studio tab, for use below a ProjectGate: header, view selector, content and TransportBar.
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime, useSession } from '../../runtime/RuntimeContext';
import { CELL_GAP, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { MenuSheet, type MenuAction } from '../controls/ActionList';
import { IconButton, type IconAction } from '../controls/IconButton';
import { Screen } from '../controls/Screen';
import { ScreenHeader, type HeadingProps } from '../controls/ScreenHeader';
import { INSTRUMENT_TEXT_SCALE, Text, TextScaleContext } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { useLayout } from '../controls/useLayout';
import { GestureHint } from './GestureHint';
import type { GestureHintId } from './gestureHints';
import { OpenProjectThumbnail } from './OpenProjectThumbnail';
import { ProjectSettingsSheet } from './ProjectSettingsSheet';
import { TransportBar, type RecordAction } from './TransportBar';
import { useIsResampling } from './useIsResampling';
import { useOpenProject } from './useOpenProject';

const MAXIMUM_ACTIONS_BESIDE_MENU = 1;
/** Room for the three Beat views, which a long title must leave. */
const LANDSCAPE_SELECTOR_WIDTH = 140;
/** In characters. */
const LONGEST_LANDSCAPE_TITLE = 9;

export type StudioScreenProps = Omit<HeadingProps, 'overline'> &
  Readonly<{
    /** Listed in the header's menu, before the items that every studio tab has. */
    menuItems?: readonly MenuAction[];
    /** The row under the header, which joins the header in landscape. */
    selector?: ReactNode;
    /** Without it the TransportBar has no record button. */
    record?: RecordAction;
    /** Shown once. Pass it from the moment that there is something to try its gestures on. */
    hintId?: GestureHintId;
    /** Fills the space above the TransportBar, with no margin. */
    children?: ReactNode;
  }>;

type StudioMenuProps = Readonly<{
  title: string;
  items: readonly MenuAction[];
  onOpenSettings: () => void;
  onClose: () => void;
}>;

function StudioMenu({ title, items, onOpenSettings, onClose }: StudioMenuProps): ReactElement {
  const { session, padRecorder } = useRuntime();
  const projectName = useOpenProject((project) => project.name);
  const navigation = useAppNavigation();
  const canRedo = useSession((state) => state.canRedo);
  const resampleItems: MenuAction[] = useIsResampling()
    ? [{ icon: 'stop', label: 'Finish resampling', onPress: padRecorder.stopRecording }]
    : [];
  const commonItems: MenuAction[] = [
    ...resampleItems,
    {
      icon: 'export',
      label: 'Export',
      note: 'WAV, stems or MIDI',
      onPress: () => navigation.navigate('Export'),
    },
    { icon: 'metronome', label: 'Project settings', note: 'Tempo, time and key', onPress: onOpenSettings },
    {
      icon: 'redo',
      label: 'Redo',
      note: canRedo ? undefined : 'Nothing to redo',
      isDisabled: !canRedo,
      onPress: session.redo,
    },
  ];
  return (
    <MenuSheet
      overline={projectName}
      title={title}
      graphic={<OpenProjectThumbnail size={52} />}
      items={[...items, ...commonItems.filter(({ label }) => !items.some((item) => item.label === label))]}
      onClose={onClose}
    />
  );
}

type LandscapeTitleProps = Readonly<{ overline: string; title: string; onPress: () => void }>;

/** It has about 100 points beside a selector, so a longer title is set smaller and takes the overline's line too. */
function LandscapeTitle({ overline, title, onPress }: LandscapeTitleProps): ReactElement {
  const { isSmallLandscape } = useLayout();
  const isLong = isSmallLandscape || title.length > LONGEST_LANDSCAPE_TITLE;
  return (
    <Touchable
      accessibilityLabel={title}
      onPress={onPress}
      style={[styles.landscapeTitle, isSmallLandscape && styles.narrowTitleButton]}
    >
      <TextScaleContext value={1}>
        {!isLong && (
          <Text variant="button" weight="medium" color="textSecondary" numberOfLines={1}>
            {overline}
          </Text>
        )}
        <Text
          accessibilityRole="header"
          variant={isLong ? 'smallName' : 'name'}
          numberOfLines={2}
          style={[isLong && styles.longTitle, isSmallLandscape && styles.narrowTitle]}
        >
          {title}
        </Text>
      </TextScaleContext>
    </Touchable>
  );
}

export function StudioScreen({
  title,
  status,
  onTitlePress,
  actions = [],
  menuItems = [],
  selector,
  record,
  hintId,
  children,
}: StudioScreenProps): ReactElement {
  const { isLandscape, isSmallLandscape, isCompactHeight, margin } = useLayout();
  const projectName = useOpenProject((project) => project.name);
  const [openSheet, setOpenSheet] = useState<'menu' | 'settings' | 'record'>();
  const openSettings = (): void => setOpenSheet('settings');
  const closeSheet = (): void => setOpenSheet(undefined);
  const menuAction: IconAction = { icon: 'more', label: 'More', onPress: () => setOpenSheet('menu') };
  const resamplingStatus = useIsResampling() ? 'Resampling to a pad' : undefined;
  const armedStatus = record?.isArmed ? record.armedStatus : resamplingStatus;
  const recordItems: MenuAction[] = record?.OptionsSheet
    ? [
        {
          icon: 'record',
          label: 'Recording options',
          note: 'Count-in and quantize',
          onPress: () => setOpenSheet('record'),
        },
      ]
    : [];
  const transportBar = <TransportBar record={record} onTempoPress={openSettings} />;

  const landscapeHeader = (
    <View style={[styles.landscapeHeader, { paddingLeft: isSmallLandscape ? SPACING.sm : margin }]}>
      <LandscapeTitle
        overline={armedStatus ?? projectName}
        title={title}
        onPress={onTitlePress ?? menuAction.onPress}
      />
      <View style={[styles.fill, !!selector && styles.landscapeSelector]}>{selector}</View>
      <IconButton {...menuAction} />
      {transportBar}
    </View>
  );
  // Without room for More, a caret on the title opens the menu. If the title has another use, More ends the selector's row.
  const hasMenuButton = actions.length <= MAXIMUM_ACTIONS_BESIDE_MENU;
  const portraitHeader = (
    <>
      <ScreenHeader
        overline={projectName}
        title={title}
        status={armedStatus ?? status}
        onTitlePress={onTitlePress ?? (hasMenuButton ? undefined : menuAction.onPress)}
        actions={hasMenuButton ? [...actions, menuAction] : actions}
        leading={
          <Touchable accessibilityLabel={`${projectName} menu`} onPress={menuAction.onPress}>
            <OpenProjectThumbnail size={isCompactHeight ? 44 : 52} />
          </Touchable>
        }
      />
      {selector && (
        <View style={[styles.selectorRow, { paddingHorizontal: margin }]}>
          <View style={styles.fill}>{selector}</View>
          {!hasMenuButton && onTitlePress && <IconButton {...menuAction} style={styles.selectorMenu} />}
        </View>
      )}
    </>
  );

  return (
    <Screen isTab>
      <TextScaleContext value={INSTRUMENT_TEXT_SCALE}>
        {isLandscape ? landscapeHeader : portraitHeader}
        <View style={styles.fill}>{children}</View>
        {!isLandscape && transportBar}
        {hintId && !record?.isArmed && <GestureHint id={hintId} />}
      </TextScaleContext>
      {openSheet === 'menu' && (
        <StudioMenu
          title={title}
          items={[...(isLandscape ? actions : []), ...menuItems, ...recordItems]}
          onOpenSettings={openSettings}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'record' && record?.OptionsSheet && <record.OptionsSheet onClose={closeSheet} />}
      {openSheet === 'settings' && <ProjectSettingsSheet onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  selectorRow: { flexDirection: 'row', alignItems: 'center' },
  selectorMenu: { marginLeft: SPACING.sm, marginRight: -SPACING.sm },
  landscapeHeader: { flexDirection: 'row', alignItems: 'center', marginBottom: CELL_GAP },
  landscapeTitle: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginRight: SPACING.md + SPACING.xxs,
  },
  narrowTitleButton: { marginRight: SPACING.sm },
  narrowTitle: { fontSize: 13, lineHeight: 16 },
  longTitle: { lineHeight: 19 },
  landscapeSelector: { minWidth: LANDSCAPE_SELECTOR_WIDTH },
});
