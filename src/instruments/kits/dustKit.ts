// A lo-fi kit: thick, short drums, saturated and passed through an early sampler.
import { definePad, MEMBRANE_RATIOS, type DrumLayer, type FactoryKit } from './drumRecipe';

const SAMPLER = { drive: 2.2, holdRateHz: 26040, bitDepth: 10, lowPassHz: 7500 };
const SAMPLER_IN_ROOM = { ...SAMPLER, roomLevel: 0.25, roomMs: 280 };
const BRIGHT_SAMPLER = { drive: 1.4, holdRateHz: 22050, bitDepth: 8, lowPassHz: 9000 };
const MEMBRANE = { source: 'modes', ratios: MEMBRANE_RATIOS } as const;
const HAT_PLATE = {
  source: 'plate',
  frequencyHz: 520,
  topHz: 11000,
  modeCount: 140,
  highPassHz: 3000,
} as const;
const MINOR_NINTH_RATIOS = [1, 1.1892, 1.4983, 1.7818, 2.2449];

function createDrumLayers(frequencyHz: number, decayMs: number): DrumLayer[] {
  return [
    {
      ...MEMBRANE,
      level: 1,
      frequencyHz,
      rolloff: 2.2,
      damping: 1.2,
      decayMs,
      sweepOctaves: 0.25,
      sweepMs: 30,
    },
    { source: 'noise', level: 0.3, decayMs: 40, highPassHz: 300, lowPassHz: 2600 },
  ];
}

export const DUST_KIT: FactoryKit = {
  id: 'dust',
  name: 'Dust Kit',
  description: 'Lo-fi',
  pads: [
    definePad(
      'Kick',
      'kick',
      -3,
      [
        {
          ...MEMBRANE,
          level: 1,
          frequencyHz: 54,
          rolloff: 3,
          damping: 1.2,
          holdMs: 15,
          decayMs: 270,
          sweepOctaves: 1.3,
          sweepMs: 19,
        },
        { source: 'noise', level: 0.22, decayMs: 90, highPassHz: 150, lowPassHz: 1500 },
      ],
      { ...SAMPLER, lowPassHz: 4200 },
    ),
    definePad(
      'Snare',
      'snare',
      -5,
      [
        {
          ...MEMBRANE,
          level: 1,
          frequencyHz: 168,
          rolloff: 1.3,
          damping: 0.4,
          decayMs: 150,
          sweepOctaves: 0.35,
          sweepMs: 12,
        },
        { source: 'noise', level: 0.9, decayMs: 230, highPassHz: 650, lowPassHz: 4800 },
      ],
      { ...SAMPLER_IN_ROOM, drive: 2.8 },
    ),
    definePad(
      'Clap',
      'clap',
      -6,
      [
        {
          source: 'noise',
          level: 1,
          decayMs: 150,
          burstCount: 2,
          burstMs: 14,
          highPassHz: 650,
          lowPassHz: 2100,
          q: 1.3,
        },
      ],
      SAMPLER_IN_ROOM,
    ),
    definePad(
      'Hat',
      'closedHat',
      -12,
      [
        { ...HAT_PLATE, level: 1, decayMs: 95 },
        { source: 'noise', level: 0.7, decayMs: 75, highPassHz: 4200 },
      ],
      BRIGHT_SAMPLER,
    ),
    definePad(
      'Open hat',
      'openHat',
      -13,
      [
        { ...HAT_PLATE, level: 1, holdMs: 40, decayMs: 560 },
        { source: 'noise', level: 0.6, holdMs: 40, decayMs: 480, highPassHz: 4000 },
      ],
      BRIGHT_SAMPLER,
    ),
    definePad(
      'Rim',
      'percussion',
      -8,
      [
        {
          source: 'modes',
          level: 1,
          frequencyHz: 385,
          ratios: [1, 2.1, 3.3, 4.6],
          rolloff: 0.2,
          damping: 0.4,
          decayMs: 65,
        },
        { source: 'noise', level: 0.4, decayMs: 22, highPassHz: 900 },
      ],
      SAMPLER_IN_ROOM,
    ),
    definePad(
      'Shaker',
      'percussion',
      -15,
      [
        { source: 'noise', level: 0.35, decayMs: 50, highPassHz: 3000 },
        { source: 'noise', level: 1, attackMs: 26, decayMs: 120, highPassHz: 3400, lowPassHz: 7000 },
      ],
      BRIGHT_SAMPLER,
    ),
    definePad('Low tom', 'tom', -6, createDrumLayers(84, 480), SAMPLER_IN_ROOM),
    definePad('High tom', 'tom', -7, createDrumLayers(126, 380), SAMPLER_IN_ROOM),
    definePad('Bongo', 'percussion', -9, createDrumLayers(335, 170), SAMPLER_IN_ROOM),
    definePad(
      'Snap',
      'clap',
      -8,
      [
        { source: 'noise', level: 1, decayMs: 55, highPassHz: 1900, lowPassHz: 2700, q: 2.6 },
        { source: 'modes', level: 0.2, frequencyHz: 820, decayMs: 25 },
      ],
      { ...SAMPLER_IN_ROOM, roomMs: 450 },
    ),
    definePad(
      'Brush',
      'snare',
      -9,
      [
        { ...MEMBRANE, level: 0.5, frequencyHz: 182, rolloff: 1.5, decayMs: 130 },
        { source: 'noise', level: 1, attackMs: 9, decayMs: 400, highPassHz: 1100, lowPassHz: 5200, q: 0.5 },
      ],
      { ...SAMPLER, drive: 1.2 },
    ),
    definePad(
      'Wood block',
      'percussion',
      -11,
      [
        {
          source: 'modes',
          level: 1,
          frequencyHz: 880,
          ratios: [1, 1.47, 2.76],
          rolloff: 1.5,
          damping: 0.8,
          decayMs: 90,
        },
      ],
      SAMPLER_IN_ROOM,
    ),
    definePad(
      'Ride',
      'other',
      -14,
      [
        {
          source: 'plate',
          level: 0.7,
          frequencyHz: 290,
          topHz: 9000,
          modeCount: 170,
          damping: 0.2,
          decayMs: 2400,
        },
        {
          source: 'plate',
          level: 1,
          frequencyHz: 2600,
          topHz: 9000,
          modeCount: 22,
          damping: 0.5,
          decayMs: 800,
        },
      ],
      { ...BRIGHT_SAMPLER, bitDepth: 10 },
    ),
    definePad(
      'Chord',
      'other',
      -8,
      [
        {
          source: 'modes',
          level: 1,
          frequencyHz: 261.63,
          ratios: MINOR_NINTH_RATIOS,
          rolloff: 0.5,
          damping: 0.4,
          attackMs: 2,
          decayMs: 1900,
        },
        { source: 'modes', level: 0.4, frequencyHz: 130.81, attackMs: 2, decayMs: 1900 },
        { source: 'modes', level: 0.2, frequencyHz: 1046.5, ratios: MINOR_NINTH_RATIOS, decayMs: 300 },
      ],
      { ...SAMPLER, drive: 1.2, lowPassHz: 4000 },
    ),
    definePad(
      'Soft kick',
      'kick',
      -3,
      [
        { source: 'modes', level: 1, frequencyHz: 46, decayMs: 520, sweepOctaves: 0.9, sweepMs: 26 },
        { source: 'noise', level: 0.15, decayMs: 70, lowPassHz: 600 },
      ],
      { ...SAMPLER, drive: 1.6, lowPassHz: 1800 },
    ),
  ],
};
