// The frame of a studio tab, for use below a ProjectGate: header, view selector, content and TransportBar.
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime, useSession } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { MenuSheet, type MenuAction } from '../controls/ActionList';
import { IconButton, type IconAction } from '../controls/IconButton';
import { Screen } from '../controls/Screen';
import { ScreenHeader, type HeadingProps } from '../controls/ScreenHeader';
import { INSTRUMENT_TEXT_SCALE, Text, TextScaleContext } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { useLayout } from '../controls/useLayout';
import { OpenProjectThumbnail } from './OpenProjectThumbnail';
import { ProjectSettingsSheet } from './ProjectSettingsSheet';
import { TransportBar, type RecordAction } from './TransportBar';
import { useOpenProject } from './useOpenProject';

const MAXIMUM_HEADER_ACTIONS = 2;
/** Room for the three Beat views, which a long title must leave. */
const LANDSCAPE_SELECTOR_WIDTH = 140;

export type StudioScreenProps = Omit<HeadingProps, 'overline'> &
  Readonly<{
    /** Listed in the header's menu, before the items that every studio tab has. */
    menuItems?: readonly MenuAction[];
    /** The row under the header, which joins the header in landscape. */
    selector?: ReactNode;
    /** Without it the TransportBar has no record button. */
    record?: RecordAction;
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
  const { session } = useRuntime();
  const projectName = useOpenProject((project) => project.name);
  const navigation = useAppNavigation();
  const canRedo = useSession((state) => state.canRedo);
  const commonItems: MenuAction[] = [
    {
      icon: 'export',
      label: 'Export',
      note: 'WAV, stems or MIDI',
      onPress: () => navigation.navigate('Export'),
    },
    { icon: 'metronome', label: 'Project settings', note: 'Tempo, key and scale', onPress: onOpenSettings },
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

export function StudioScreen({
  title,
  status,
  onTitlePress,
  actions = [],
  menuItems = [],
  selector,
  record,
  children,
}: StudioScreenProps): ReactElement {
  const { isLandscape, isCompactHeight, margin } = useLayout();
  const projectName = useOpenProject((project) => project.name);
  const [openSheet, setOpenSheet] = useState<'menu' | 'settings' | 'record'>();
  const openSettings = (): void => setOpenSheet('settings');
  const closeSheet = (): void => setOpenSheet(undefined);
  const menuAction: IconAction = { icon: 'more', label: 'More', onPress: () => setOpenSheet('menu') };
  const armedStatus = record?.isArmed ? record.armedStatus : undefined;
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
    <View style={[styles.landscapeHeader, { paddingLeft: margin }]}>
      <Touchable
        accessibilityLabel={title}
        onPress={onTitlePress ?? menuAction.onPress}
        style={styles.landscapeTitle}
      >
        <Text variant="overline" color="textSecondary" numberOfLines={1}>
          {armedStatus ?? projectName}
        </Text>
        <Text accessibilityRole="header" variant="name" numberOfLines={1}>
          {title}
        </Text>
      </Touchable>
      <View style={styles.landscapeSelector}>{selector}</View>
      <IconButton {...menuAction} />
      {transportBar}
    </View>
  );
  const portraitHeader = (
    <>
      <ScreenHeader
        overline={projectName}
        title={title}
        status={armedStatus ?? status}
        onTitlePress={onTitlePress}
        actions={[...actions, menuAction].slice(0, MAXIMUM_HEADER_ACTIONS)}
        leading={
          <Touchable accessibilityLabel={`${projectName} menu`} onPress={menuAction.onPress}>
            <OpenProjectThumbnail size={isCompactHeight ? 44 : 52} />
          </Touchable>
        }
      />
      {selector && <View style={{ paddingHorizontal: margin }}>{selector}</View>}
    </>
  );

  return (
    <Screen isTab>
      <TextScaleContext value={INSTRUMENT_TEXT_SCALE}>
        {isLandscape ? landscapeHeader : portraitHeader}
        <View style={styles.content}>{children}</View>
        {!isLandscape && transportBar}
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
  content: { flex: 1 },
  landscapeHeader: { flexDirection: 'row', alignItems: 'center' },
  landscapeTitle: { flexShrink: 1, maxWidth: '20%', marginRight: SPACING.md },
  landscapeSelector: { flex: 1, minWidth: LANDSCAPE_SELECTOR_WIDTH },
});
