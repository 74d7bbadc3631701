// A toast that offers to undo the edit that was just made.
import { useRuntime } from '../../runtime/RuntimeContext';

/** The toast leaves at the next edit, since its Undo would then undo that one. */
export function useUndoToast(): (text: string) => void {
  const { session, messages } = useRuntime();
  return (text) => {
    messages.showToast(text, { label: 'Undo', run: session.undo });
    const toast = messages.store.getState().messages.at(-1);
    const unsubscribe = session.store.subscribe(() => {
      unsubscribe();
      if (toast) messages.dismiss(toast.id);
    });
  };
}
