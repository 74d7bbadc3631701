// What the app tells the user: one toast at a time, and failures and progress that stay until they are dismissed.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { UserError } from '../core/errors';
import { createId } from '../core/ids';
import { describeError, isCancellation } from './errorMessages';

export type MessageAction = Readonly<{ label: string; run(): void }>;

/** The interface dismisses a toast after a few seconds. */
export type Message = Readonly<{
  id: string;
  kind: 'toast' | 'failure' | 'progress';
  text: string;
  action?: MessageAction;
  /** From 0 to 1, on a progress message. */
  progress?: number;
}>;

export type Messages = Readonly<{
  /** Oldest first. */
  store: StoreApi<Readonly<{ messages: readonly Message[] }>>;
  showToast(text: string, action?: MessageAction): void;
  /** Replaces the failure with the same id. */
  showFailure(id: string, text: string, action?: MessageAction): void;
  /** Replaces the progress message with the same id. The caller dismisses it. */
  showProgress(id: string, text: string, progress: number, action?: MessageAction): void;
  dismiss(id: string): void;
  /** Shows a UserError's message, or fallbackText for any other error. A cancellation shows nothing. */
  reportError(error: unknown, fallbackText?: string): void;
  /** Awaits a service call. When it rejects, reports the error and resolves with undefined. */
  reportRejection<Result>(call: Promise<Result>, fallbackText?: string): Promise<Result | undefined>;
}>;

export function createMessages(): Messages {
  const store = createStore<{ messages: readonly Message[] }>(() => ({ messages: [] }));

  function addMessage(message: Message): void {
    const isReplaced = ({ id, kind }: Message): boolean =>
      id === message.id || (kind === 'toast' && message.kind === 'toast');
    store.setState(({ messages }) => ({
      messages: [...messages.filter((other) => !isReplaced(other)), message],
    }));
  }

  function showToast(text: string, action?: MessageAction): void {
    addMessage({ id: createId(), kind: 'toast', text, action });
  }

  function reportError(error: unknown, fallbackText?: string): void {
    if (isCancellation(error)) return;
    // The user sees only fallbackText, so the cause goes to the device log.
    if (!(error instanceof UserError)) console.warn(error);
    showToast(describeError(error, fallbackText));
  }

  return {
    store,
    showToast,
    reportError,
    showFailure: (id, text, action) => addMessage({ id, kind: 'failure', text, action }),
    showProgress: (id, text, progress, action) =>
      addMessage({ id, kind: 'progress', text, progress, action }),
    dismiss(id) {
      const { messages } = store.getState();
      if (messages.some((message) => message.id === id)) {
        store.setState({ messages: messages.filter((message) => message.id !== id) });
      }
    },
    reportRejection: (call, fallbackText) =>
      call.catch((error: unknown) => {
        reportError(error, fallbackText);
        return undefined;
      }),
  };
}
