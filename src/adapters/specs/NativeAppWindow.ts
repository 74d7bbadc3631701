// The TurboModule for the app's window. src/platform/AppWindow.ts describes each call.
import { TurboModuleRegistry, type TurboModule } from 'react-native';

type NativeInsets = { left: number; right: number };

export interface Spec extends TurboModule {
  setKeepAwake(isOn: boolean): void;
  setGestureExclusion(top: number, height: number): void;
  getGestureInsets(): Promise<NativeInsets>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAppWindow');
