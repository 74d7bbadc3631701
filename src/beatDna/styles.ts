// The styles of Beat DNA, as data.
//
// A row is one bar of sixteenth steps, in groups of four:
//   X  a defining hit, accented     x  a defining hit     .  never a hit
//   1-9  an optional hit; a higher digit appears at a lower density
//   g  an optional ghost note       r  an optional hit that becomes a roll at a high density
// The two hi-hats never share a step, because one chokes the other.

export const DRUM_ROLES = ['kick', 'snare', 'clap', 'closedHat', 'openHat', 'percussion'] as const;
export type DrumRole = (typeof DRUM_ROLES)[number];

export type BeatStyle = Readonly<{
  id: string;
  name: string;
  /** The range in which the style is usually played. The project's tempo is never changed. */
  tempoRangeBpm: readonly [number, number];
  swing: number;
  drums: Readonly<Partial<Record<DrumRole, string>>>;
  bass: Readonly<{
    row: string;
    /** Semitones above the key's root, drawn at random and then moved into the scale. */
    intervals: readonly number[];
    longestNoteSteps: number;
    /** Used when the project has no bass instrument. */
    presetId: string;
  }>;
}>;

export const BEAT_STYLES: readonly [BeatStyle, ...BeatStyle[]] = [
  {
    id: 'boomBap',
    name: 'Boom bap',
    tempoRangeBpm: [84, 96],
    swing: 0.36,
    drums: {
      kick: 'X.23 ..46 3.x3 ..23',
      snare: '.... X..g .g.. X..g',
      closedHat: 'x.x3 x.x4 x.x3 x..4',
      openHat: '.... .... .... ..5.',
    },
    bass: {
      row: 'X..3 ..45 ..x. ..43',
      intervals: [0, 0, 3, 7, -2],
      longestNoteSteps: 3,
      presetId: 'bass-round-finger',
    },
  },
  {
    id: 'trap',
    name: 'Trap',
    tempoRangeBpm: [130, 160],
    swing: 0,
    drums: {
      kick: 'X..3 2.63 ..54 3.42',
      snare: '.... ...g X... .g.r',
      clap: '.... .... x... ....',
      closedHat: 'x5x4 x..r x5xr x4xr',
      openHat: '.... ..4. .... ....',
    },
    bass: {
      row: 'X..3 ..6. ..54 ..4.',
      intervals: [0, 0, 12, 3, -2],
      longestNoteSteps: 6,
      presetId: 'bass-long-808',
    },
  },
  {
    id: 'house',
    name: 'House',
    tempoRangeBpm: [118, 128],
    swing: 0.2,
    drums: {
      kick: 'X... X... X... X..2',
      clap: '.... X... .g.. X..g',
      closedHat: '64.5 64.5 64.5 64.r',
      openHat: '..x. ..x. ..x. ..x.',
      percussion: '...4 ..3. .4.. ..33',
    },
    bass: {
      row: '3.x4 ..x3 .3x4 ..x4',
      intervals: [0, 0, 12, 7, 10],
      longestNoteSteps: 2,
      presetId: 'bass-house-knock',
    },
  },
  {
    id: 'techno',
    name: 'Techno',
    tempoRangeBpm: [126, 140],
    swing: 0,
    drums: {
      kick: 'X... X... X... X.2.',
      clap: '.... 7... .... 7..g',
      closedHat: '56.6 56.6 56.6 56.r',
      openHat: '..x. ..x. ..x. ..x.',
      percussion: '.3.5 ..4. .4.3 .34.',
    },
    bass: {
      row: '.4x5 .4x5 .4x5 .4x5',
      intervals: [0, 0, 0, 12, 1],
      longestNoteSteps: 1,
      presetId: 'bass-acid-line',
    },
  },
  {
    id: 'garage',
    name: 'Garage',
    tempoRangeBpm: [128, 138],
    swing: 0.5,
    drums: {
      kick: 'X..2 ...3 ..X. .3.2',
      snare: '.... X..g .g.. X..g',
      closedHat: '.4x6 .3x5 .5x6 .4.r',
      openHat: '.... .... .... ..6.',
      percussion: '.3.. ...5 .... .4.3',
    },
    bass: {
      row: 'X..5 ..4. ..x. .5.3',
      intervals: [0, 12, 7, 3, 5],
      longestNoteSteps: 2,
      presetId: 'bass-house-knock',
    },
  },
  {
    id: 'jungle',
    name: 'Jungle',
    tempoRangeBpm: [160, 175],
    swing: 0.08,
    drums: {
      kick: 'X.6. .... 2.X5 ..2.',
      snare: '.g.. X..7 .7.g X.gr',
      closedHat: 'x3x3 x3x3 x3.3 x3x3',
      openHat: '.... .... ..4. ....',
    },
    bass: {
      row: 'X... ..4. ..6. ..3.',
      intervals: [0, 0, -2, 3, 5],
      longestNoteSteps: 8,
      presetId: 'bass-jungle-reese',
    },
  },
  {
    id: 'drill',
    name: 'Drill',
    tempoRangeBpm: [138, 146],
    swing: 0,
    drums: {
      kick: 'X..2 ..33 ..26 ..4.',
      snare: '.... .... X..g .5gr',
      closedHat: 'X.3x .rx3 X.3x .rx3',
      percussion: '..3. 4... ..3. 3..3',
    },
    bass: {
      row: 'X... ..43 ...6 .454',
      intervals: [0, 12, 1, 7, 15],
      longestNoteSteps: 6,
      presetId: 'bass-long-808',
    },
  },
  {
    id: 'reggaeton',
    name: 'Reggaeton',
    tempoRangeBpm: [88, 100],
    swing: 0,
    drums: {
      kick: 'X... X... X... X...',
      snare: '...x ..X. ...x .gXg',
      closedHat: 'x363 x364 x363 x3.r',
      openHat: '.... .... .... ..3.',
      percussion: '.34. .3.4 .34. .3.4',
    },
    bass: {
      row: 'X..6 4.5. x..6 4.5.',
      intervals: [0, 0, 7, -2, -4],
      longestNoteSteps: 3,
      presetId: 'bass-pure-sub',
    },
  },
  {
    id: 'afrobeats',
    name: 'Afrobeats',
    tempoRangeBpm: [98, 116],
    swing: 0.14,
    drums: {
      kick: 'X... 6.2. X... 5.33',
      snare: '...g .... .g.. 5.gg',
      closedHat: '6456 6456 6456 64.r',
      openHat: '.... .... .... ..4.',
      percussion: 'x..X ..X. ..x. X.3.',
    },
    bass: {
      row: 'X..6 ..5. ..64 4.4.',
      intervals: [0, 7, 5, 3, 12],
      longestNoteSteps: 2,
      presetId: 'bass-pure-sub',
    },
  },
  {
    id: 'loFi',
    name: 'Lo-fi',
    tempoRangeBpm: [68, 88],
    swing: 0.52,
    drums: {
      kick: 'X..3 ...5 4.x. .2.3',
      snare: '.... X..g .g.. X..g',
      closedHat: 'xg6g xg6g xg6g xg6g',
      percussion: '..2. ...3 ...3 ..3.',
    },
    bass: {
      row: 'X... ...4 4.5. ..43',
      intervals: [0, 7, 3, 5, 10],
      longestNoteSteps: 6,
      presetId: 'bass-round-finger',
    },
  },
];
