// Picks the folder that a sample or another folder moves to.
import type { ReactElement } from 'react';
import { findById } from '../../core/arrays';
import { getFolderPath, sortByName } from '../../library/queries';
import { ChoiceSheet } from '../controls/ChoiceSheet';
import { useLibrary } from './useLibrary';

/** No folder has an empty id. */
const TOP_LEVEL = '';

type FolderChooserSheetProps = Readonly<{
  /** A folder is not offered as a destination for itself, and neither are its subfolders. */
  item: Readonly<{ id: string; name: string }>;
  folderId: string | undefined;
  onChoose: (folderId: string | undefined) => void;
  onClose: () => void;
}>;

export function FolderChooserSheet({
  item,
  folderId,
  onChoose,
  onClose,
}: FolderChooserSheetProps): ReactElement {
  const library = useLibrary();
  const destinations = library.folders.flatMap(({ id }) => {
    const path = getFolderPath(library, id);
    return findById(path, item.id) ? [] : [{ id, name: path.map(({ name }) => name).join(' / ') }];
  });
  return (
    <ChoiceSheet
      overline={item.name}
      title="Move to"
      choices={[
        { value: TOP_LEVEL, label: 'Library', note: 'Top level' },
        ...sortByName(destinations).map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={folderId ?? TOP_LEVEL}
      onChange={(value) => onChoose(value === TOP_LEVEL ? undefined : value)}
      onClose={onClose}
    />
  );
}
