// Small strings that survive a restart. The system may lose them, so they hold only caches and settings.

export type KeyValueStore = Readonly<{
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}>;
