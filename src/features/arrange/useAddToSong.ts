// The one-tap action that appends the selected pattern to the song.
import { useShowTab } from '../../navigation/routes';
import { getClip } from '../../project/edits/clips';
import { addPatternToSong } from '../../project/edits/songPlacement';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { IconAction } from '../controls/IconButton';

export function useAddToSong(slot: number): IconAction {
  const { session, messages } = useRuntime();
  const showTab = useShowTab();

  function addToSong(): void {
    const result = session.applyEdit((project) => getClip(project, addPatternToSong(project, slot)).startBar);
    if (result.isApplied)
      messages.showToast(`Pattern ${slot} added at bar ${result.value + 1}`, {
        label: 'Arrange',
        run: () => showTab('Arrange'),
      });
  }

  return { icon: 'arrange', label: 'Add to song', onPress: addToSong };
}
