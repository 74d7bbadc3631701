// The root component: creates the runtime from the entry point's ports and provides it to the screens.
import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext, SafeAreaProvider, type EdgeInsets } from 'react-native-safe-area-context';
import { AppContent } from './src/navigation/AppContent';
import type { Ports } from './src/platform/Ports';
import { createRuntime, type Runtime } from './src/runtime/createRuntime';
import { useColors } from './src/theme/useColors';

type AppProps = Readonly<{
  ports: Ports;
  /** Replaces the insets that the system reports. */
  safeAreaInsets?: EdgeInsets;
}>;

/** Android may recreate the root view while the process, the engine and unsaved work live on. */
const runtimes = new WeakMap<Ports, Promise<Runtime>>();

async function startRuntime(ports: Ports): Promise<Runtime> {
  const runtime = createRuntime(ports);
  await runtime.start();
  return runtime;
}

export function App({ ports, safeAreaInsets }: AppProps): ReactElement {
  const { background } = useColors();
  const isDark = useColorScheme() === 'dark';
  const [runtime, setRuntime] = useState<Runtime>();

  useEffect(() => {
    const startup = runtimes.get(ports) ?? startRuntime(ports);
    runtimes.set(ports, startup);
    void startup.then(setRuntime);
  }, [ports]);

  const content = runtime && <AppContent runtime={runtime} />;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: background }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        {safeAreaInsets ? (
          <SafeAreaInsetsContext value={safeAreaInsets}>{content}</SafeAreaInsetsContext>
        ) : (
          content
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
