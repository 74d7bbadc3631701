// Copy, paste, double and clear, for one pattern.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { canDoublePattern, clearPattern, doublePattern, pastePattern } from '../../project/edits/patterns';
import { MAXIMUM_PATTERN_STEPS } from '../../project/limits';
import { getPattern, isPatternEmpty } from '../../project/lookups';
import { getThumbnailVoices } from '../../project/summary';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useAddToSong } from '../arrange/useAddToSong';
import { MenuSheet, type MenuAction } from '../controls/ActionList';
import { ProjectThumbnail } from '../studio/ProjectThumbnail';
import { useDerivedProjectData, useOpenProject } from '../studio/useOpenProject';
import { useUndoToast } from '../studio/useUndoToast';

type PatternActionsSheetProps = Readonly<{ slot: number; onClose: () => void }>;

export function PatternActionsSheet({ slot, onClose }: PatternActionsSheetProps): ReactElement {
  const { session, messages, playback } = useRuntime();
  const showUndoToast = useUndoToast();
  const pattern = useOpenProject((project) => getPattern(project, slot));
  const voices = useDerivedProjectData((project) => getThumbnailVoices(project, pattern));
  const copiedPattern = useStore(session.clipboard, (clipboard) => clipboard.pattern);
  const addToSong = useAddToSong(slot);
  const canDouble = canDoublePattern(pattern);
  const isEmpty = isPatternEmpty(pattern);

  function copyPattern(): void {
    session.clipboard.setState({ pattern });
    messages.showToast(`Pattern ${slot} copied`);
  }

  function pasteIntoSlot(): void {
    if (!copiedPattern) return;
    const { isApplied } = session.applyEdit((project) => pastePattern(project, slot, copiedPattern));
    // During playback, selecting would also launch it.
    if (isApplied && playback.store.getState().phase === 'stopped') session.select({ patternSlot: slot });
  }

  function clearSlot(): void {
    session.applyEdit((project) => clearPattern(project, slot));
    showUndoToast(`Pattern ${slot} cleared`);
  }

  const items: MenuAction[] = [
    { ...addToSong, isDisabled: isEmpty },
    { icon: 'duplicate', label: 'Copy', onPress: copyPattern },
    {
      icon: 'paste',
      label: 'Paste',
      note: copiedPattern ? `From pattern ${copiedPattern.slot}` : 'Copy a pattern first',
      isDisabled: !copiedPattern,
      onPress: pasteIntoSlot,
    },
    {
      icon: 'loop',
      label: 'Double',
      note: canDouble
        ? `Repeats it to ${2 * pattern.lengthSteps} steps`
        : `${MAXIMUM_PATTERN_STEPS} steps at most`,
      isDisabled: !canDouble,
      onPress: () => session.applyEdit((project) => doublePattern(project, slot)),
    },
    {
      icon: 'delete',
      label: 'Clear',
      note: isEmpty ? 'Already empty' : 'Keeps the tracks',
      isDisabled: isEmpty,
      onPress: clearSlot,
    },
  ];
  return (
    <MenuSheet
      overline="Beat"
      title={`Pattern ${slot}`}
      status={`${pattern.lengthSteps} steps`}
      graphic={<ProjectThumbnail voices={voices} size={68} />}
      items={items}
      onClose={onClose}
    />
  );
}
