// A 909-style kit: driven, swept drums and dense, bright cymbals.
import { definePad, type DrumLayer, type FactoryKit } from './drumRecipe';

const HAT_PLATE = { source: 'plate', frequencyHz: 3200, topHz: 16500, modeCount: 90, damping: 0.15 } as const;

function createTomLayers(frequencyHz: number, decayMs: number): DrumLayer[] {
  return [
    {
      source: 'modes',
      level: 1,
      frequencyHz,
      ratios: [1, 1.5, 2.77],
      rolloff: 1.8,
      damping: 1,
      decayMs,
      sweepOctaves: 0.6,
      sweepMs: 70,
    },
    { source: 'noise', level: 0.25, decayMs: 70, highPassHz: 400, lowPassHz: 5500 },
  ];
}

function createHatLayers(decayMs: number, holdMs: number): DrumLayer[] {
  return [
    { ...HAT_PLATE, level: 1, holdMs, decayMs, highPassHz: 5800 },
    { source: 'noise', level: 0.6, holdMs, decayMs: decayMs * 0.8, highPassHz: 7500, lowPassHz: 15000 },
  ];
}

export const CLUB_KIT: FactoryKit = {
  id: 'club',
  name: 'Club Kit',
  description: '909 style',
  pads: [
    definePad(
      'Kick',
      'kick',
      -3,
      [
        {
          source: 'modes',
          level: 1,
          frequencyHz: 52,
          holdMs: 35,
          decayMs: 340,
          sweepOctaves: 2.3,
          sweepMs: 21,
        },
        { source: 'noise', level: 0.4, decayMs: 18, highPassHz: 900, lowPassHz: 6000 },
      ],
      { drive: 1.8 },
    ),
    definePad(
      'Snare',
      'snare',
      -4,
      [
        {
          source: 'modes',
          level: 1,
          frequencyHz: 185,
          ratios: [1, 1.62],
          rolloff: 1,
          damping: 0.7,
          decayMs: 170,
          sweepOctaves: 0.8,
          sweepMs: 9,
        },
        { source: 'noise', level: 0.75, holdMs: 22, decayMs: 290, highPassHz: 700, lowPassHz: 8000 },
        { source: 'noise', level: 0.45, decayMs: 120, highPassHz: 4500 },
      ],
      { drive: 1.7 },
    ),
    definePad(
      'Clap',
      'clap',
      -4,
      [
        {
          source: 'noise',
          level: 1,
          decayMs: 170,
          burstCount: 3,
          burstMs: 11.5,
          highPassHz: 1050,
          lowPassHz: 4800,
          q: 1.2,
        },
        { source: 'noise', level: 0.25, attackMs: 32, decayMs: 440, highPassHz: 850, lowPassHz: 2600 },
      ],
      { drive: 1.8, roomLevel: 0.15, roomMs: 350 },
    ),
    definePad('Hat', 'closedHat', -10, createHatLayers(170, 4), { drive: 1.3 }),
    definePad('Open hat', 'openHat', -11, createHatLayers(620, 70), { drive: 1.3 }),
    definePad(
      'Rim',
      'percussion',
      -7,
      [
        {
          source: 'modes',
          level: 1,
          frequencyHz: 220,
          ratios: [1, 2.27, 4.55],
          rolloff: 0,
          damping: 0.2,
          decayMs: 60,
          highPassHz: 350,
        },
      ],
      { drive: 4 },
    ),
    definePad('Shaker', 'percussion', -13, [
      { source: 'noise', level: 0.35, decayMs: 40, highPassHz: 5000 },
      { source: 'noise', level: 1, attackMs: 22, decayMs: 130, highPassHz: 5200, lowPassHz: 10500, q: 1.4 },
    ]),
    definePad('Low tom', 'tom', -6, createTomLayers(74, 650), { drive: 1.5 }),
    definePad('Mid tom', 'tom', -6, createTomLayers(104, 540), { drive: 1.5 }),
    definePad('High tom', 'tom', -7, createTomLayers(139, 450), { drive: 1.5 }),
    definePad('Pedal hat', 'closedHat', -12, [
      { ...HAT_PLATE, level: 1, attackMs: 3, decayMs: 190, highPassHz: 3800, lowPassHz: 9500 },
      { source: 'noise', level: 0.5, decayMs: 50, highPassHz: 1800, lowPassHz: 8000 },
    ]),
    definePad(
      'Tight snare',
      'snare',
      -5,
      [
        {
          source: 'modes',
          level: 0.9,
          frequencyHz: 255,
          ratios: [1, 1.62],
          rolloff: 1,
          decayMs: 95,
          sweepOctaves: 0.7,
          sweepMs: 6,
        },
        { source: 'noise', level: 1, decayMs: 150, highPassHz: 1600, lowPassHz: 12000 },
      ],
      { drive: 2 },
    ),
    definePad('Zap', 'percussion', -10, [
      { source: 'modes', level: 1, frequencyHz: 110, decayMs: 170, sweepOctaves: 5.5, sweepMs: 20 },
    ]),
    definePad('Ride', 'other', -13, [
      {
        source: 'plate',
        level: 1,
        frequencyHz: 2600,
        topHz: 14000,
        modeCount: 70,
        damping: 0.35,
        decayMs: 2300,
      },
      { source: 'noise', level: 0.3, decayMs: 1100, highPassHz: 6500 },
      { source: 'noise', level: 0.5, decayMs: 25, highPassHz: 5000 },
    ]),
    definePad(
      'Crash',
      'other',
      -9,
      [
        {
          source: 'plate',
          level: 1,
          frequencyHz: 650,
          topHz: 15000,
          modeCount: 220,
          damping: 0.15,
          decayMs: 2600,
          highPassHz: 1800,
        },
        {
          source: 'noise',
          level: 0.9,
          decayMs: 1900,
          highPassHz: 3200,
          lowPassHz: 7000,
          sweepOctaves: 1.2,
          sweepMs: 500,
        },
      ],
      { drive: 1.3 },
    ),
    definePad(
      'Hard kick',
      'kick',
      -5,
      [
        {
          source: 'modes',
          level: 1,
          frequencyHz: 47,
          holdMs: 50,
          decayMs: 380,
          sweepOctaves: 2.8,
          sweepMs: 27,
        },
        { source: 'noise', level: 0.25, decayMs: 45, highPassHz: 600, lowPassHz: 5000 },
      ],
      { drive: 6, roomLevel: 0.06, roomMs: 400 },
    ),
  ],
};
