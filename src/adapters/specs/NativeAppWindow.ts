// The TurboModule for the app's window. src/platform/AppWindow.ts describes each call.
import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setKeepAwake(isOn: boolean): void;
  setGestureExclusion(top: number, height: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAppWindow');
