// An 808-style kit: ringing sine drums and metal made of six square waves.
import { definePad, type DrumLayer, type FactoryKit } from './drumRecipe';

const METAL = { source: 'squares', frequencyHz: 205.3, ratios: [1, 1.483, 1.8, 2.546, 2.63, 3.897] } as const;

function createTomLayers(frequencyHz: number, decayMs: number): DrumLayer[] {
  return [
    { source: 'modes', level: 1, frequencyHz, decayMs, sweepOctaves: 0.3, sweepMs: 35 },
    { source: 'noise', level: 0.06, decayMs: decayMs * 0.6, lowPassHz: 1100 },
    { source: 'noise', level: 0.12, decayMs: 10, lowPassHz: 4000 },
  ];
}

export const BOOM_KIT: FactoryKit = {
  id: 'boom',
  name: 'Boom Kit',
  description: '808 style',
  pads: [
    definePad(
      'Kick',
      'kick',
      -3,
      [
        { source: 'modes', level: 1, frequencyHz: 51, decayMs: 750, sweepOctaves: 1.5, sweepMs: 11 },
        { source: 'noise', level: 0.22, decayMs: 12, highPassHz: 500, lowPassHz: 3800 },
      ],
      { drive: 1.4 },
    ),
    definePad(
      'Snare',
      'snare',
      -4,
      [
        {
          source: 'modes',
          level: 1,
          frequencyHz: 178,
          ratios: [1, 1.88],
          rolloff: 0.9,
          damping: 0.8,
          decayMs: 190,
          sweepOctaves: 0.2,
          sweepMs: 6,
        },
        { source: 'noise', level: 0.85, decayMs: 260, highPassHz: 1800, lowPassHz: 9500 },
      ],
      { drive: 1.2 },
    ),
    definePad(
      'Clap',
      'clap',
      -4,
      [
        {
          source: 'noise',
          level: 1,
          decayMs: 130,
          burstCount: 3,
          burstMs: 10,
          highPassHz: 950,
          lowPassHz: 2400,
          q: 1.3,
        },
        {
          source: 'noise',
          level: 0.25,
          attackMs: 28,
          decayMs: 520,
          highPassHz: 900,
          lowPassHz: 3000,
          q: 1.1,
        },
      ],
      { drive: 1.3 },
    ),
    definePad('Hat', 'closedHat', -10, [
      { ...METAL, level: 1, decayMs: 95, highPassHz: 7600, lowPassHz: 13000, q: 1.5 },
    ]),
    definePad('Open hat', 'openHat', -11, [
      { ...METAL, level: 1, holdMs: 50, decayMs: 620, highPassHz: 7100, lowPassHz: 12000, q: 1.5 },
    ]),
    definePad(
      'Rim',
      'percussion',
      -8,
      [
        {
          source: 'modes',
          level: 1,
          frequencyHz: 455,
          ratios: [1, 3.66],
          rolloff: 0,
          decayMs: 38,
          highPassHz: 400,
        },
      ],
      { drive: 3 },
    ),
    definePad('Maracas', 'percussion', -13, [
      { source: 'noise', level: 0.4, decayMs: 25, highPassHz: 6500 },
      { source: 'noise', level: 1, attackMs: 16, decayMs: 55, highPassHz: 6000, q: 1.2 },
    ]),
    definePad('Low tom', 'tom', -6, createTomLayers(88, 620)),
    definePad('Mid tom', 'tom', -6, createTomLayers(131, 460)),
    definePad('High tom', 'tom', -7, createTomLayers(185, 380)),
    definePad(
      'Low conga',
      'percussion',
      -8,
      [{ source: 'modes', level: 1, frequencyHz: 247, decayMs: 300, sweepOctaves: 0.15, sweepMs: 8 }],
      { drive: 1.2 },
    ),
    definePad(
      'High conga',
      'percussion',
      -8,
      [{ source: 'modes', level: 1, frequencyHz: 392, decayMs: 190, sweepOctaves: 0.15, sweepMs: 6 }],
      { drive: 1.2 },
    ),
    definePad('Cowbell', 'percussion', -9, [
      {
        source: 'squares',
        level: 1,
        frequencyHz: 540,
        ratios: [1, 1.483],
        decayMs: 70,
        highPassHz: 700,
        lowPassHz: 2600,
        q: 1.3,
      },
      {
        source: 'squares',
        level: 0.4,
        frequencyHz: 540,
        ratios: [1, 1.483],
        decayMs: 650,
        highPassHz: 700,
        lowPassHz: 2200,
        q: 1.3,
      },
    ]),
    definePad('Clave', 'percussion', -11, [{ source: 'modes', level: 1, frequencyHz: 2480, decayMs: 70 }]),
    definePad('Cymbal', 'other', -11, [
      { ...METAL, level: 1, decayMs: 500, highPassHz: 7000, q: 1.4 },
      { ...METAL, level: 0.5, decayMs: 2300, highPassHz: 3600, lowPassHz: 8000, q: 1.3 },
    ]),
    definePad(
      'Sub',
      'other',
      -4,
      [
        {
          source: 'modes',
          level: 1,
          frequencyHz: 65.41,
          holdMs: 120,
          decayMs: 1900,
          sweepOctaves: 1,
          sweepMs: 12,
        },
      ],
      { drive: 2.2 },
    ),
  ],
};
