// The Settings screen. Each group applies and saves its changes at once.
import type { ReactElement } from 'react';
import { FormScreen } from '../features/controls/FormScreen';
import { PropertyBreak } from '../features/controls/PropertyList';
import { MidiSettings } from '../features/midi/MidiSettings';
import { RecordingOffsetSettings } from '../features/recording/RecordingOffsetSettings';
import { AboutSettings, APP_VERSION } from '../features/settings/AboutSettings';
import { AppMark } from '../features/settings/AppMark';
import { BitDepthSetting, BufferSetting } from '../features/settings/AudioSettings';
import { BackupSettings } from '../features/settings/BackupSettings';
import { RecentlyDeletedSettings } from '../features/settings/RecentlyDeletedSettings';
import { StorageSettings } from '../features/settings/StorageSettings';
import { useStorageReport } from '../features/settings/useStorageReport';
import { useAppNavigation } from '../navigation/routes';
import { SPACING } from '../theme/metrics';

function GroupBreak(): ReactElement {
  return <PropertyBreak height={SPACING.xl} />;
}

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const storage = useStorageReport();
  return (
    <FormScreen
      overline={`Tactus ${APP_VERSION}`}
      title="Settings"
      status="Works without a connection"
      graphic={<AppMark />}
      footerNote="Changes save as you go"
      onClose={navigation.goBack}
    >
      <BufferSetting />
      <GroupBreak />
      <RecordingOffsetSettings />
      <GroupBreak />
      <MidiSettings />
      <GroupBreak />
      <BitDepthSetting />
      <GroupBreak />
      <StorageSettings storage={storage} />
      <RecentlyDeletedSettings storage={storage} />
      <GroupBreak />
      <BackupSettings storage={storage} />
      <GroupBreak />
      <AboutSettings />
    </FormScreen>
  );
}
