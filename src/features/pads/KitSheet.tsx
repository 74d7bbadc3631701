// Switches between the project's kits, and adds, saves, renames or deletes one.
import { useState, type ReactElement } from 'react';
import { addLibraryKit } from '../../library/edits';
import {
  addKit,
  createEmptyKitTemplate,
  extractKitTemplate,
  removeKit,
  renameKit,
} from '../../project/edits/kits';
import { listEmptyPads } from '../../project/edits/pads';
import { PAD_COUNT } from '../../project/limits';
import type { Kit } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { FactoryKitSheet } from '../beat/FactoryKitSheet';
import { ActionList, ActionRow } from '../controls/ActionList';
import { BottomSheet } from '../controls/BottomSheet';
import { Icon } from '../controls/Icon';
import { useOverlay } from '../controls/Overlay';
import { PropertyBreak } from '../controls/PropertyList';
import { RenameSheet } from '../controls/RenameSheet';
import { useOpenProject } from '../studio/useOpenProject';
import { useUndoToast } from '../studio/useUndoToast';

export function describeKit(kit: Pick<Kit, 'pads'>): string {
  return `${PAD_COUNT - listEmptyPads(kit).length} of ${PAD_COUNT} pads`;
}

function KitRows({ kit }: Readonly<{ kit: Kit }>): ReactElement {
  const { session, library, messages } = useRuntime();
  const { dismiss } = useOverlay();
  const showUndoToast = useUndoToast();
  const kits = useOpenProject((project) => project.kits);
  const [openSheet, setOpenSheet] = useState<'factory' | 'name'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const isEmpty = listEmptyPads(kit).length === PAD_COUNT;

  function saveKit(): void {
    const template = extractKitTemplate(session.getProject(), kit.id);
    if (library.applyEdit((draft) => addLibraryKit(draft, template)).isApplied)
      messages.showToast(`“${kit.name}” is in the Library.`);
  }

  function deleteKit(): void {
    if (session.applyEdit((project) => removeKit(project, kit.id)).isApplied)
      showUndoToast(`“${kit.name}” was deleted.`);
  }

  return (
    <>
      {kits.map((other) => (
        <ActionRow
          key={other.id}
          label={other.name}
          note={describeKit(other)}
          isSelected={other.id === kit.id}
          onPress={() => dismiss(() => session.select({ kitId: other.id }))}
        />
      ))}
      <PropertyBreak />
      <ActionRow
        icon="beat"
        label="Load a factory kit"
        note="Replaces this kit’s sounds"
        onPress={() => setOpenSheet('factory')}
      />
      <ActionRow icon="edit" label="Rename kit" onPress={() => setOpenSheet('name')} />
      <ActionList
        items={[
          {
            icon: 'library',
            label: 'Save to Library',
            note: isEmpty ? 'This kit has no sounds yet' : 'For use in other projects',
            isDisabled: isEmpty,
            onPress: saveKit,
          },
          {
            icon: 'delete',
            label: 'Delete kit',
            note: kits.length === 1 ? 'A project needs one kit' : 'With the tracks that play it',
            isDisabled: kits.length === 1,
            onPress: deleteKit,
          },
        ]}
      />
      {openSheet === 'factory' && <FactoryKitSheet kitId={kit.id} onClose={closeSheet} />}
      {openSheet === 'name' && (
        <RenameSheet
          overline="Kit"
          name={kit.name}
          onSubmit={(name) => session.applyEdit((project) => renameKit(project, kit.id, name))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function KitSheet({ kit, onClose }: Readonly<{ kit: Kit; onClose: () => void }>): ReactElement {
  const { session } = useRuntime();
  const projectName = useOpenProject((project) => project.name);

  function addEmptyKit(): void {
    const result = session.applyEdit((project) => addKit(project, createEmptyKitTemplate()));
    if (result.isApplied) session.select({ kitId: result.value });
  }

  return (
    <BottomSheet
      graphic={<Icon name="beat" size={48} />}
      overline={projectName}
      title="Kits"
      footer={{
        label: 'New empty kit',
        note: `${PAD_COUNT} empty pads`,
        icon: 'add',
        afterClose: addEmptyKit,
      }}
      onClose={onClose}
    >
      <KitRows kit={kit} />
    </BottomSheet>
  );
}
