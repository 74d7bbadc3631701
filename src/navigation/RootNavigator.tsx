// The tabs, and the stack of screens that open above them.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useLayout } from '../features/controls/useLayout';
import { useRuntime } from '../runtime/RuntimeContext';
import { ArrangeScreen } from '../screens/ArrangeScreen';
import { BeatDnaScreen } from '../screens/BeatDnaScreen';
import { BeatScreen } from '../screens/BeatScreen';
import { EffectScreen } from '../screens/EffectScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { IdeaRecScreen } from '../screens/IdeaRecScreen';
import { KeysScreen } from '../screens/KeysScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { MixScreen } from '../screens/MixScreen';
import { NewProjectScreen } from '../screens/NewProjectScreen';
import { ProjectsScreen } from '../screens/ProjectsScreen';
import { RecordScreen } from '../screens/RecordScreen';
import { SampleEditorScreen } from '../screens/SampleEditorScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TIMINGS } from '../theme/motion';
import { useColors } from '../theme/useColors';
import { PauseOnBlur } from './PauseOnBlur';
import type { StackRoutes, TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();
/** From iOS 26 a swipe anywhere goes back by default, which would take drags from waveforms and curves. */
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false } as const;
const FORM_OPTIONS = { animation: 'slide_from_bottom' } as const;
const FADE_OPTIONS = { animation: 'fade', animationDuration: TIMINGS.reducedFade.duration } as const;
/** Only these tabs show note recording, so leaving them ends it. */
const NOTE_RECORDING_TABS: readonly (keyof TabRoutes)[] = ['Beat', 'Keys'];

function Tabs(): ReactElement {
  const { performance } = useRuntime();
  const { isLandscape } = useLayout();
  return (
    <Tab.Navigator
      tabBar={({ state, navigation }) => (
        <TabBar
          selectedIndex={state.index}
          onSelect={(name) => navigation.navigate(name, undefined, { merge: true })}
        />
      )}
      screenListeners={({ route }) => ({
        focus: () => {
          if (!NOTE_RECORDING_TABS.includes(route.name)) performance.stopRecording();
        },
      })}
      screenLayout={({ route, children }) => <PauseOnBlur routeKey={route.key}>{children}</PauseOnBlur>}
      screenOptions={{ headerShown: false, tabBarPosition: isLandscape ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen name="Beat" component={BeatScreen} />
      <Tab.Screen name="Keys" component={KeysScreen} />
      <Tab.Screen name="Arrange" component={ArrangeScreen} />
      <Tab.Screen name="Mix" component={MixScreen} />
    </Tab.Navigator>
  );
}

/** `onScreenChange` receives the name of the stack's top screen. */
export function RootNavigator({
  onScreenChange,
}: Readonly<{ onScreenChange: (name: string) => void }>): ReactElement {
  const { background } = useColors();
  const isMotionReduced = useReducedMotion();
  const formOptions = isMotionReduced ? FADE_OPTIONS : FORM_OPTIONS;
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      onStateChange={(state) => onScreenChange(state?.routes.at(-1)?.name ?? 'Tabs')}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ ...STACK_OPTIONS, ...(isMotionReduced && FADE_OPTIONS) }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="NewProject" component={NewProjectScreen} options={formOptions} />
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="SampleEditor" component={SampleEditorScreen} />
        <Stack.Screen name="IdeaRec" component={IdeaRecScreen} />
        <Stack.Screen name="BeatDna" component={BeatDnaScreen} />
        <Stack.Screen name="Effect" component={EffectScreen} />
        <Stack.Screen name="Export" component={ExportScreen} options={formOptions} />
        <Stack.Screen name="Settings" component={SettingsScreen} options={formOptions} />
        <Stack.Screen name="Record" component={RecordScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
