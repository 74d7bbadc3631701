type BuildProgress = Readonly<{ label: string; ratio: number }>;

export function buildEngine(
  options?: Readonly<{ onProgress?: (progress: BuildProgress) => void }>,
): Promise<void>;
