// React's access to the audio input.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { InputState } from '../../runtime/recording/createInput';
import { useRuntime } from '../../runtime/RuntimeContext';

export function useInput<Value>(selector: (state: InputState) => Value): Value {
  return useStore(useRuntime().input.store, selector);
}

/**
 * Opens the input while the component is mounted. After a denial it asks again when the app returns from Settings.
 * Only a screen with an input picker sets `allowsInternal`.
 */
export function useOpenInput({ allowsInternal = false } = {}): void {
  const { input, ports } = useRuntime();
  useEffect(() => {
    void (allowsInternal ? input.openInput() : input.openMicrophone());
    const unsubscribe = ports.appLifecycle.subscribe((state) => {
      if (state === 'foreground' && input.store.getState().status === 'denied') void input.openInput();
    });
    return () => {
      unsubscribe();
      input.closeInput();
    };
  }, [allowsInternal, input, ports]);
}
