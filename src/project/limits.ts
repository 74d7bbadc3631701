// The stated limits of a project.

export const MINIMUM_TEMPO_BPM = 40;
export const MAXIMUM_TEMPO_BPM = 300;
export const PATTERN_COUNT = 16;
export const MINIMUM_PATTERN_STEPS = 16;
export const MAXIMUM_PATTERN_STEPS = 64;
export const MAXIMUM_SWING = 0.75;
export const PAD_COUNT = 16;
export const MAXIMUM_STRIP_COUNT = 256;
export const MAXIMUM_BAR_COUNT = 999;
export const MAXIMUM_EFFECTS_PER_CHAIN = 8;
export const MAXIMUM_QUICK_CONTROL_SLOTS = 8;
export const MAXIMUM_NAME_LENGTH = 120;
export const MAXIMUM_PAD_AUDIO_MEGABYTES = 256;
export const MAXIMUM_VELOCITY = 127;
/** The gain of a pad or a clip. */
export const TRIM_RANGE_DB = [-24, 24] as const;
/** The pitch of a pad, a step or a clip. */
export const PITCH_RANGE_SEMITONES = [-24, 24] as const;
/** The tempo at which a sample was recorded. */
export const SOURCE_TEMPO_RANGE_BPM = [20, 600] as const;
