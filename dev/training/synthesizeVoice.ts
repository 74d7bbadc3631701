// Hummed and whistled melodies with known notes. The public recordings hold only singing with words.
import { createRandomSource } from '../../src/core/random';

export const VOICE_SAMPLE_RATE = 22050;

export type VoiceNote = Readonly<{ onsetSeconds: number; offsetSeconds: number; midiPitch: number }>;

export type VoiceStyle = Readonly<{
  /** The amplitude of each harmonic. */
  harmonics: readonly number[];
  vibratoSemitones: number;
  vibratoHz: number;
  /** The time constant with which the pitch moves to a new note. */
  slideSeconds: number;
  /** Breath noise under the notes, and four times as much in a long rest. */
  breath: number;
}>;

export const HUM: VoiceStyle = {
  harmonics: [1, 0.4, 0.15, 0.05],
  vibratoSemitones: 0.3,
  vibratoHz: 5.5,
  slideSeconds: 0.02,
  breath: 0.004,
};
export const WHISTLE: VoiceStyle = { ...HUM, harmonics: [1], breath: 0.01 };

const ENVELOPE_SECONDS = 0.012;
const VIBRATO_ONSET_SECONDS = 0.25;

/** Notes that touch are sung legato. */
export function synthesizeVoice(notes: readonly VoiceNote[], style: VoiceStyle, seed = 1): Float32Array {
  const random = createRandomSource(seed);
  const samples = new Float32Array(
    Math.round(((notes[notes.length - 1]?.offsetSeconds ?? 0) + 0.4) * VOICE_SAMPLE_RATE),
  );
  const getRetention = (seconds: number): number => Math.exp(-1 / (seconds * VOICE_SAMPLE_RATE));
  const [pitchRetention, levelRetention] = [getRetention(style.slideSeconds), getRetention(ENVELOPE_SECONDS)];
  let [noteIndex, pitch, level, phase, vibratoDepth] = [0, notes[0]?.midiPitch ?? 0, 0, 0, 0];
  return samples.map((_, frame) => {
    const seconds = frame / VOICE_SAMPLE_RATE;
    // A slide starts early, so that it is halfway at the note's onset.
    if (seconds + 0.7 * style.slideSeconds >= (notes[noteIndex + 1]?.onsetSeconds ?? Infinity))
      noteIndex += 1;
    const note = notes[noteIndex] as VoiceNote;
    const isLegato = note.onsetSeconds <= (notes[noteIndex - 1]?.offsetSeconds ?? -1);
    const isSounding = (isLegato || seconds >= note.onsetSeconds) && seconds < note.offsetSeconds;
    pitch = level < 0.01 ? note.midiPitch : note.midiPitch + (pitch - note.midiPitch) * pitchRetention;
    level = Number(isSounding) + (level - Number(isSounding)) * levelRetention;
    vibratoDepth +=
      (Math.min(1, Math.max(0, seconds - note.onsetSeconds) / VIBRATO_ONSET_SECONDS) - vibratoDepth) *
      (1 - levelRetention);
    const vibrato = vibratoDepth * Math.sin(2 * Math.PI * style.vibratoHz * seconds);
    phase +=
      (2 * Math.PI * 440 * 2 ** ((pitch + style.vibratoSemitones * vibrato - 69) / 12)) / VOICE_SAMPLE_RATE;
    const tone = style.harmonics.reduce(
      (sum, amplitude, index) => sum + amplitude * Math.sin((index + 1) * phase),
      0,
    );
    const isInhaling = seconds > note.offsetSeconds + 0.1 && seconds < note.offsetSeconds + 0.3;
    return (
      0.25 * level * (1 + 0.08 * vibrato) * tone + (isInhaling ? 4 : 1) * style.breath * (random() - 0.5)
    );
  });
}

/** A melody of steps, leaps and repeated notes, some legato and some not, with a style to match. */
export function createRandomVoice(seed: number): Readonly<{ notes: VoiceNote[]; style: VoiceStyle }> {
  const random = createRandomSource(seed);
  const getBetween = (low: number, high: number): number => low + (high - low) * random();
  const isWhistle = seed % 3 === 0;
  const centrePitch = isWhistle ? getBetween(78, 98) : getBetween(44, 70);
  const notes: VoiceNote[] = [];
  for (let seconds = 0.3, step = 0; seconds < 12;) {
    const nextStep = Math.max(-7, Math.min(7, step + Math.round(getBetween(-4.5, 4.5))));
    if (nextStep === step || random() < 0.3)
      seconds += random() < 0.75 ? getBetween(0.04, 0.12) : getBetween(0.3, 0.6);
    step = nextStep;
    notes.push({
      onsetSeconds: seconds,
      offsetSeconds: (seconds += 0.14 + 1.3 * random() ** 3),
      midiPitch: centrePitch + step,
    });
  }
  const style = {
    ...(isWhistle ? WHISTLE : HUM),
    vibratoSemitones: getBetween(0, 0.7),
    vibratoHz: getBetween(4.5, 7),
    slideSeconds: getBetween(0.008, 0.04),
  };
  return { notes, style };
}
