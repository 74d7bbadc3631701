// A button that starts a storage task. It shows when its task runs, and is disabled while any does.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { SPACING } from '../../theme/metrics';
import { BusyBars } from '../controls/BusyBars';
import { TextButton } from '../controls/TextButton';

type TaskButtonProps = Readonly<{
  label: string;
  icon: IconName;
  taskId: string;
  activeTaskId: string | undefined;
  onPress: () => void;
}>;

export function TaskButton({ icon, taskId, activeTaskId, ...button }: TaskButtonProps): ReactElement {
  const isBusy = taskId === activeTaskId;
  return (
    <View aria-busy={isBusy} style={styles.row}>
      {isBusy && <BusyBars />}
      <TextButton {...button} icon={isBusy ? undefined : icon} isDisabled={activeTaskId !== undefined} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm } });
