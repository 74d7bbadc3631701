// The Sample Editor, opened from a pad, a Library row or a take.
import { useEffect, useMemo, type ReactElement } from 'react';
import { EmptyState } from '../features/controls/EmptyState';
import { Screen } from '../features/controls/Screen';
import { SampleEditorView } from '../features/sampleEditor/SampleEditorView';
import type { StackScreenProps } from '../navigation/routes';
import { createSampleEditor } from '../runtime/library/createSampleEditor';
import { useRuntime } from '../runtime/RuntimeContext';

export function SampleEditorScreen({ route, navigation }: StackScreenProps<'SampleEditor'>): ReactElement {
  const runtime = useRuntime();
  const editor = useMemo(() => createSampleEditor(runtime, route.params), [runtime, route.params]);
  useEffect(() => editor && runtime.sweeper.addRoots(editor.listAudioPaths), [runtime, editor]);
  return (
    <Screen>
      {editor ? (
        <SampleEditorView editor={editor} onBack={navigation.goBack} />
      ) : (
        <EmptyState
          title="This sample is gone"
          message="It was deleted or replaced. Choose another one to edit."
          action={{ label: 'Go back', icon: 'back', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
