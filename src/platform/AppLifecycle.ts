// Moves of the app between the foreground and the background.

export type LifecycleState = 'foreground' | 'background';

export type AppLifecycle = Readonly<{
  /** Returns the function that unsubscribes. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}>;
