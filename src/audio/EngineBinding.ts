// The narrow boundary to the C++ engine, which the TurboModule and the WebAssembly hosts implement.

export type EngineNotification = Readonly<{
  /** A JSON object with a `type`. */
  json: string;
  /** The bulk result of a job. */
  values?: Float32Array;
}>;

export type EngineBinding = Readonly<{
  /** A JSON command. A refused one comes back as a `commandFailed` notification. */
  sendCommand(json: string): void;
  /** A real-time event; `type` is one of REALTIME_EVENTS. */
  sendEvent(type: number, handle: number, first: number, second: number): void;
  /** Ends with one `jobDone` or `jobFailed` notification, also after cancelJob. */
  startJob(jobId: number, json: string): void;
  cancelJob(jobId: number): void;
  /** The layout that decodeStatus reads. */
  readStatus(): Float64Array;
  setNotificationListener(listener: (notification: EngineNotification) => void): void;
  /** Both reject with an Error whose message is "<EngineErrorCode>: <detail>". */
  readTextFile(path: string): Promise<string>;
  writeTextFileAtomically(path: string, text: string): Promise<void>;
}>;
