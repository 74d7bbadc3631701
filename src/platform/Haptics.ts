// Haptic feedback.

export type HapticKind = 'tick' | 'impact' | 'success' | 'warning';

export type Haptics = Readonly<{ playHaptic(kind: HapticKind): void }>;
