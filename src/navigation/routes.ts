// The names and parameters of every screen. RootNavigator registers their components.
import { useNavigation, useNavigationState, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ParameterAddress } from '../project/schema';
import type { EditorTarget } from '../runtime/library/createSampleEditor';

export type BeatViewName = 'Steps' | 'Pads' | 'Notes';

export type TabRoutes = {
  Projects: undefined;
  Beat: { view?: BeatViewName } | undefined;
  Keys: undefined;
  /** `laneAddress` opens that parameter's lane, after adding one if it has none. */
  Arrange: { laneAddress?: ParameterAddress } | undefined;
  Mix: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewProject: undefined;
  Record: { channelId?: string } | undefined;
  Effect: { effectId: string };
  Library: undefined;
  SampleEditor: EditorTarget;
  IdeaRec: undefined;
  BeatDna: undefined;
  /** `jobId` shows that export's result even if the project has changed since. */
  Export: { jobId: string } | undefined;
  Settings: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}

/** Returns a function that closes any stacked screens and shows a tab. */
export function useShowTab(): (name: keyof TabRoutes) => void {
  const navigation = useAppNavigation();
  return (name) => navigation.navigate('Tabs', { screen: name }, { pop: true });
}

/** For a stacked screen: the index of the tab under it. */
export function useCoveredTabIndex(): number {
  return useNavigationState((state) => state.routes[0]?.state?.index ?? 0);
}

export function useShowPads(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Beat', params: { view: 'Pads' } }, { pop: true });
}
