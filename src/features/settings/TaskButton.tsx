// A button that starts a storage task. It shows when its task runs, and is disabled while any does.
import type { ReactElement } from 'react';
import type { IconName } from '../../theme/icons';
import { TextButton } from '../controls/TextButton';

type TaskButtonProps = Readonly<{
  label: string;
  icon: IconName;
  taskId: string;
  activeTaskId: string | undefined;
  onPress: () => void;
}>;

export function TaskButton({ taskId, activeTaskId, ...button }: TaskButtonProps): ReactElement {
  return <TextButton {...button} isBusy={taskId === activeTaskId} isDisabled={activeTaskId !== undefined} />;
}
