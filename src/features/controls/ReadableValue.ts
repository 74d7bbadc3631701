// The read side of a shared or derived value.

export type ReadableValue<Value> = Readonly<{ get(): Value }>;
