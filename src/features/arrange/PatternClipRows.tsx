// The inspector's rows for a pattern clip.
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../core/text';
import { useAppNavigation } from '../../navigation/routes';
import { getClipPattern, makeClipUnique } from '../../project/edits/clips';
import type { Clip } from '../../project/schema';
import { renderClipToAudio } from '../../runtime/arrange/renderClip';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ActionRow } from '../controls/ActionList';
import { useOverlay } from '../controls/Overlay';
import { PropertyBreak } from '../controls/PropertyList';
import { useOpenProject } from '../studio/useOpenProject';
import { useUndoToast } from '../studio/useUndoToast';
import type { ArrangeEditor } from './useArrangeEditor';

export function PatternClipRows({
  clip,
  editor,
}: Readonly<{ clip: Clip; editor: ArrangeEditor }>): ReactElement {
  const runtime = useRuntime();
  const { session, playback, messages } = runtime;
  const navigation = useAppNavigation();
  const showUndoToast = useUndoToast();
  const { dismiss } = useOverlay();
  const { slot } = useOpenProject((project) => getClipPattern(project, clip));
  const otherCount = useOpenProject(
    ({ clips }) => clips.filter(({ refId }) => refId === clip.refId).length - 1,
  );
  const [isRendering, setIsRendering] = useState(false);

  function editPattern(): void {
    session.select({ patternSlot: slot });
    if (playback.store.getState().phase === 'stopped') playback.setMode('pattern');
    navigation.navigate('Tabs', { screen: 'Beat' });
  }

  function makeUnique(): void {
    const result = session.applyEdit((project) => makeClipUnique(project, clip.id));
    if (result.isApplied) showUndoToast(`This clip now plays pattern ${result.value}`);
  }

  async function renderToAudio(): Promise<void> {
    setIsRendering(true);
    const audioClipId = await messages.reportRejection(
      renderClipToAudio(runtime, clip.id),
      'The clip could not be rendered.',
    );
    setIsRendering(false);
    if (audioClipId === undefined) return;
    editor.selectClips([audioClipId]);
    showUndoToast(`Pattern ${slot} rendered to audio`);
  }

  return (
    <>
      <PropertyBreak />
      <ActionRow
        icon="edit"
        label="Edit pattern"
        note={otherCount > 0 ? `Also changes ${formatCount(otherCount, 'other clip')}` : 'Opens it in Beat'}
        onPress={() => dismiss(editPattern)}
      />
      <ActionRow
        icon="duplicate"
        label="Make unique"
        note={otherCount > 0 ? 'Copies it to a free pattern' : 'No other clip plays it'}
        isDisabled={otherCount === 0 || isRendering}
        onPress={makeUnique}
      />
      <ActionRow
        icon="resample"
        label="Render to audio"
        note="Replaces this clip"
        isDisabled={isRendering}
        isBusy={isRendering}
        onPress={() => void renderToAudio()}
      />
    </>
  );
}
