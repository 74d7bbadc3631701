// Idea Rec's wording for each mode.
import type { IdeaMode } from '../../idea/idea';

export const MODE_TEXTS: Readonly<
  Record<IdeaMode, Readonly<{ noun: string; title: string; prompt: string; advice: string }>>
> = {
  melody: {
    noun: 'note',
    title: 'Hum, sing or whistle',
    prompt: 'It becomes notes that you can edit.',
    advice: 'Hold the phone closer and hum\none note at a time.',
  },
  drums: {
    noun: 'hit',
    title: 'Beatbox a rhythm',
    prompt: '“B” is a kick, “ka” a snare and “ts” a hi-hat.',
    advice: 'Hold the phone closer and make\neach sound short and sharp.',
  },
};
