// Connects a parameter control to the open project.
import type { Project } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';

type EditHandlers = Readonly<{ onPreview: (value: number) => void; onCommit: (value: number) => void }>;

/** Returns a function whose result, spread onto a control, makes a drag audible and records it as one undo step. */
export function useEditHandlers(): (setValue: (project: Project, value: number) => void) => EditHandlers {
  const { session } = useRuntime();
  return (setValue) => ({
    onPreview: (value) => session.previewEdit((project) => setValue(project, value)),
    onCommit: (value) => session.applyEdit((project) => setValue(project, value)),
  });
}
