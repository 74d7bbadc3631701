// A project's action sheet, and the rename sheet and delete dialog that it leads to.
import { useEffect, useState, type ReactElement } from 'react';
import { formatByteCount } from '../../core/byteSizes';
import type { ProjectSummary } from '../../project/summary';
import { useRuntime } from '../../runtime/RuntimeContext';
import { RETENTION_DAYS } from '../../runtime/storage/createRecentlyDeleted';
import { MenuSheet, type MenuAction } from '../controls/ActionList';
import { ConfirmDialog } from '../controls/ConfirmDialog';
import { RenameSheet } from '../controls/RenameSheet';
import { ProjectThumbnail } from '../studio/ProjectThumbnail';
import { formatTimeSignature } from '../tempo/TimeSignaturePicker';
import { formatModifiedDate } from './projectText';

export type ProjectDialog = Readonly<{ kind: 'menu' | 'rename' | 'delete' | 'discard'; projectId: string }>;

type ProjectActionsProps = Readonly<{
  kind: ProjectDialog['kind'];
  summary: ProjectSummary;
  /** Shows another dialog, or none. */
  onNavigate: (dialog: ProjectDialog | undefined) => void;
  onOpen: (projectId: string) => void;
  /** Marks the project busy until the call ends, and reports its failure. */
  runTask: <Result>(projectId: string, call: Promise<Result>) => Promise<Result | undefined>;
}>;

/** Undefined while it is measured, and for a project that cannot be read. */
function useProjectSize(projectId: string): string | undefined {
  const { storageUsage } = useRuntime();
  const [size, setSize] = useState<string>();
  useEffect(() => {
    storageUsage.measureProject(projectId).then(
      (byteCount) => setSize(formatByteCount(byteCount)),
      () => setSize(undefined),
    );
  }, [storageUsage, projectId]);
  return size;
}

export function ProjectActions({
  kind,
  summary,
  onNavigate,
  onOpen,
  runTask,
}: ProjectActionsProps): ReactElement {
  const { id: projectId, name, tempo, timeSig, updatedAt, thumbnail, problem } = summary;
  const { projects, packages, recentlyDeleted, messages } = useRuntime();
  const size = useProjectSize(projectId);
  const close = (): void => onNavigate(undefined);
  const graphic = <ProjectThumbnail voices={thumbnail} size={68} />;

  async function sendPackage(destination: 'share' | 'save'): Promise<void> {
    const outcome = await packages.sendPackage(await packages.exportProject(projectId), destination);
    if (destination === 'save' && outcome === 'completed') messages.showToast('Package saved');
  }

  async function deleteProject(): Promise<void> {
    const itemId = await runTask(projectId, projects.deleteProject(projectId));
    if (itemId === undefined) {
      if (projects.autosave.getUnsaved(projectId)) onNavigate({ kind: 'discard', projectId });
      return;
    }
    messages.showToast('Project deleted', {
      label: 'Undo',
      run: () => messages.reportRejection(recentlyDeleted.restoreItem(itemId)),
    });
  }

  async function discardAndDelete(): Promise<void> {
    await runTask(projectId, projects.discardChanges(projectId));
    await deleteProject();
  }

  if (kind === 'discard') {
    return (
      <ConfirmDialog
        title="Discard unsaved changes?"
        message={`The latest changes to ${name} could not be saved. Deleting it now loses them for good, and moves its last saved version to Recently deleted.`}
        graphic={graphic}
        confirmLabel="Discard"
        onConfirm={discardAndDelete}
        onClose={close}
      />
    );
  }
  if (kind === 'rename') {
    return (
      <RenameSheet
        overline="Project"
        name={name}
        graphic={graphic}
        onSubmit={(newName) => runTask(projectId, projects.renameProject(projectId, newName))}
        onClose={close}
      />
    );
  }
  if (kind === 'delete') {
    return (
      <ConfirmDialog
        title={`Delete ${name}?`}
        message={`Its patterns, arrangement and takes move to Recently deleted in Settings, where you can restore them for ${RETENTION_DAYS} days.`}
        graphic={graphic}
        confirmLabel="Delete"
        onConfirm={deleteProject}
        onClose={close}
      />
    );
  }

  const isDisabled = problem !== undefined;
  const items: MenuAction[] = [
    { icon: 'edit', label: 'Rename', isDisabled, onPress: () => onNavigate({ kind: 'rename', projectId }) },
    {
      icon: 'duplicate',
      label: 'Duplicate',
      isDisabled,
      onPress: () => runTask(projectId, projects.duplicateProject(projectId)),
    },
    {
      icon: 'export',
      label: 'Export package',
      isDisabled,
      onPress: () => runTask(projectId, sendPackage('share')),
    },
    {
      icon: 'folder',
      label: 'Save package',
      isDisabled,
      onPress: () => runTask(projectId, sendPackage('save')),
    },
    { icon: 'delete', label: 'Delete', onPress: () => onNavigate({ kind: 'delete', projectId }) },
  ];
  return (
    <MenuSheet
      overline="Project"
      title={name}
      status={problem ?? [`${tempo} BPM`, formatTimeSignature(timeSig), size].filter(Boolean).join(' · ')}
      graphic={graphic}
      items={items}
      footer={{
        label: 'Open',
        note: `Last changed ${formatModifiedDate(updatedAt)}`,
        afterClose: () => onOpen(projectId),
      }}
      onClose={close}
    />
  );
}
