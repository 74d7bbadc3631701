// A scripted visit to the app that captures screenshots on its way.
import type { Phone, PhoneOptions } from '../browser/openPhone';

export type Scene = Readonly<{
  /** The names that `run` captures. A name filter selects scenes by them. */
  names: readonly string[];
  options?: PhoneOptions;
  microphoneFile?: string;
  /** `capture` writes `<name>-light.png` and `<name>-dark.png`. */
  run(phone: Phone, capture: (name: string) => Promise<void>): Promise<void>;
}>;
