// An acoustic-style kit: membrane modes, snare wires and cymbals with hundreds of modes, in a small room.
import { definePad, MEMBRANE_RATIOS, type DrumLayer, type FactoryKit } from './drumRecipe';

const ROOM = { roomLevel: 0.2, roomMs: 750 };
const MEMBRANE = { source: 'modes', ratios: MEMBRANE_RATIOS } as const;
const HAT_PLATE = { source: 'plate', frequencyHz: 380, topHz: 16000, modeCount: 260 } as const;

function createTomLayers(frequencyHz: number, decayMs: number): DrumLayer[] {
  return [
    {
      ...MEMBRANE,
      level: 1,
      frequencyHz,
      rolloff: 1.7,
      damping: 1.1,
      decayMs,
      sweepOctaves: 0.28,
      sweepMs: 80,
    },
    {
      source: 'noise',
      level: 0.4,
      decayMs: 90,
      highPassHz: 250,
      lowPassHz: 1200,
      sweepOctaves: 2.6,
      sweepMs: 14,
    },
  ];
}

function createSnareLayers(frequencyHz: number, ringLevel: number): DrumLayer[] {
  return [
    {
      ...MEMBRANE,
      level: 1,
      frequencyHz,
      rolloff: 1.6,
      damping: 0.3,
      decayMs: 200,
      sweepOctaves: 0.25,
      sweepMs: 14,
    },
    {
      source: 'plate',
      level: ringLevel,
      frequencyHz: frequencyHz * 1.5,
      topHz: 2400,
      modeCount: 14,
      damping: 0.5,
      decayMs: 480,
    },
    {
      source: 'noise',
      level: 0.6,
      attackMs: 2,
      decayMs: 320,
      highPassHz: 900,
      lowPassHz: 5200,
      sweepOctaves: 0.9,
      sweepMs: 60,
    },
    { source: 'noise', level: 0.7, decayMs: 35, highPassHz: 400, lowPassHz: 6000 },
  ];
}

export const STUDIO_KIT: FactoryKit = {
  id: 'studio',
  name: 'Studio Kit',
  description: 'Acoustic',
  pads: [
    definePad(
      'Kick',
      'kick',
      -2,
      [
        {
          ...MEMBRANE,
          level: 1,
          frequencyHz: 55,
          rolloff: 2.2,
          damping: 0.9,
          decayMs: 330,
          sweepOctaves: 0.9,
          sweepMs: 17,
        },
        {
          source: 'noise',
          level: 0.3,
          decayMs: 110,
          highPassHz: 90,
          lowPassHz: 450,
          sweepOctaves: 2,
          sweepMs: 12,
        },
        { source: 'noise', level: 0.24, decayMs: 50, highPassHz: 1500, lowPassHz: 4000 },
      ],
      { drive: 1.5, roomLevel: 0.14, roomMs: 700 },
    ),
    definePad('Snare', 'snare', -3, createSnareLayers(192, 0.18), { drive: 1.7, ...ROOM }),
    definePad(
      'Clap',
      'clap',
      -5,
      [
        {
          source: 'noise',
          level: 1,
          decayMs: 75,
          burstCount: 2,
          burstMs: 7,
          highPassHz: 750,
          lowPassHz: 2300,
          q: 1.4,
        },
        {
          source: 'noise',
          level: 0.45,
          decayMs: 80,
          burstCount: 2,
          burstMs: 12,
          highPassHz: 1800,
          lowPassHz: 7000,
        },
      ],
      { drive: 1.5, roomLevel: 0.4, roomMs: 480 },
    ),
    definePad(
      'Hat',
      'closedHat',
      -10,
      [
        { ...HAT_PLATE, level: 1, decayMs: 240, highPassHz: 3600, q: 0.5 },
        { ...HAT_PLATE, level: 0.2, decayMs: 110, lowPassHz: 2000 },
        { source: 'noise', level: 0.7, decayMs: 110, highPassHz: 5500, lowPassHz: 13000 },
      ],
      { roomLevel: 0.16, roomMs: 600 },
    ),
    definePad('Open hat', 'openHat', -10, [
      { ...HAT_PLATE, level: 1, holdMs: 30, decayMs: 1200, damping: 0.08, highPassHz: 3000, q: 0.5 },
      { ...HAT_PLATE, level: 0.16, decayMs: 900, lowPassHz: 1800 },
      {
        source: 'noise',
        level: 0.7,
        attackMs: 8,
        holdMs: 50,
        decayMs: 850,
        highPassHz: 4600,
        lowPassHz: 11500,
      },
    ]),
    definePad(
      'Side stick',
      'percussion',
      -7,
      [
        {
          source: 'modes',
          level: 1,
          frequencyHz: 470,
          ratios: [1, 1.71, 2.52, 3.6, 4.83],
          rolloff: 0.2,
          damping: 0.4,
          decayMs: 85,
        },
        { source: 'noise', level: 0.6, decayMs: 30, highPassHz: 1200, lowPassHz: 7500 },
        { source: 'modes', level: 0.2, frequencyHz: 205, decayMs: 130 },
      ],
      { drive: 1.5, ...ROOM },
    ),
    definePad(
      'Shaker',
      'percussion',
      -14,
      [
        { source: 'noise', level: 0.35, decayMs: 60, highPassHz: 3500, lowPassHz: 8000 },
        { source: 'noise', level: 1, attackMs: 30, decayMs: 150, highPassHz: 4200, lowPassHz: 9000, q: 1.1 },
      ],
      ROOM,
    ),
    definePad('Floor tom', 'tom', -4, createTomLayers(76, 1100), { drive: 1.3, ...ROOM }),
    definePad('Mid tom', 'tom', -5, createTomLayers(108, 850), { drive: 1.3, ...ROOM }),
    definePad('High tom', 'tom', -5, createTomLayers(146, 680), { drive: 1.3, ...ROOM }),
    definePad(
      'Pedal hat',
      'closedHat',
      -13,
      [
        { ...HAT_PLATE, level: 1, attackMs: 4, decayMs: 120, highPassHz: 1400, lowPassHz: 8000 },
        { source: 'noise', level: 0.5, decayMs: 45, highPassHz: 300, lowPassHz: 3000 },
      ],
      ROOM,
    ),
    definePad('Rimshot', 'snare', -3, createSnareLayers(236, 0.75), { drive: 2.6, ...ROOM }),
    definePad(
      'Tambourine',
      'percussion',
      -11,
      [
        {
          source: 'plate',
          level: 1,
          frequencyHz: 4700,
          topHz: 14500,
          modeCount: 36,
          decayMs: 380,
          burstCount: 2,
          burstMs: 13,
        },
        { source: 'noise', level: 0.45, decayMs: 170, highPassHz: 6000 },
      ],
      ROOM,
    ),
    definePad('Ride', 'other', -12, [
      {
        source: 'plate',
        level: 0.6,
        frequencyHz: 310,
        topHz: 17000,
        modeCount: 300,
        damping: 0.2,
        decayMs: 3600,
        lowPassHz: 8000,
      },
      {
        source: 'plate',
        level: 0.8,
        frequencyHz: 3100,
        topHz: 13000,
        modeCount: 30,
        damping: 0.5,
        decayMs: 1300,
      },
      { source: 'noise', level: 0.7, decayMs: 28, highPassHz: 4000 },
    ]),
    definePad('Crash', 'other', -8, [
      {
        source: 'plate',
        level: 1,
        frequencyHz: 340,
        topHz: 14000,
        modeCount: 380,
        damping: 0.17,
        decayMs: 3600,
        highPassHz: 500,
      },
      {
        source: 'noise',
        level: 1,
        attackMs: 18,
        decayMs: 2300,
        highPassHz: 2400,
        lowPassHz: 5500,
        sweepOctaves: 1.3,
        sweepMs: 550,
      },
      { source: 'noise', level: 0.7, decayMs: 110, highPassHz: 500, lowPassHz: 7000 },
    ]),
    definePad(
      'Cowbell',
      'percussion',
      -9,
      [
        {
          source: 'modes',
          level: 1,
          frequencyHz: 492,
          ratios: [1, 1.39, 2.04, 2.97, 3.62, 4.71, 6.2, 7.9],
          rolloff: 0.6,
          damping: 0.5,
          decayMs: 420,
        },
        { source: 'noise', level: 0.4, decayMs: 18, highPassHz: 1500, lowPassHz: 8000 },
      ],
      { drive: 1.6, ...ROOM },
    ),
  ],
};
