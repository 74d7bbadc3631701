// The Mix tab, its sheets and the effect editors.
import { addBus, addEffect, createProject, programBeat, toggleSteps } from '../../browser/flows';
import type { Phone } from '../../browser/openPhone';
import type { Scene } from '../Scene';

/** One effect chain for each scene, as a chain holds eight effects. */
const EDITOR_PRESET_CHAINS = [
  {
    Compressor: 'Drum punch',
    Reverb: 'Concert hall',
    Delay: 'Ping-pong',
    Filter: 'Wobble',
    Distortion: 'Folded',
    Chorus: 'Classic',
    Bitcrusher: 'Broken radio',
    Gate: 'Tight drums',
  },
  { Limiter: 'Loud', 'Pitch correction': 'Pop', Vocal: 'Harmony' },
];

const getEditorCaptureName = (effectName: string): string =>
  `effect-${effectName.toLowerCase().replace(' ', '-')}`;

async function openMix(phone: Phone): Promise<void> {
  await phone.tap('Mix', 'tab');
  await phone.tap('Play');
}

async function addPreset(phone: Phone, effectName: string, presetName: string): Promise<void> {
  await addEffect(phone, effectName);
  await phone.tap(/^Preset, /);
  await phone.tap(presetName, 'radio');
  await phone.find('button', `Preset, ${presetName}`).waitFor();
}

async function addQuickControls(phone: Phone): Promise<void> {
  await phone.tap('Add Quick Controls');
  for (const [target, parameter] of [
    [/Kick$/, 'Reverb send'],
    [/Reverb return$/, 'Decay'],
    [/Delay return$/, 'Feedback'],
  ] as const) {
    await phone.tap('Add a control');
    await phone.find('heading', 'Choose a target').waitFor();
    await phone.tap(target);
    await phone.tap(parameter);
    await phone.find('button', new RegExp(`^Remove .* ${parameter}$`)).waitFor();
  }
}

export const SCENES: Scene[] = [
  {
    names: ['eq', 'mix', 'mix-routing'],
    async run(phone, capture) {
      await createProject(phone, 'Night Ferry', 92);
      await programBeat(phone);
      await toggleSteps(phone, 0, []);
      await openMix(phone);
      await addPreset(phone, 'Equalizer', 'Vocal presence');
      await phone.tap('Band 4', 'radio');
      await capture('eq');
      await phone.tap('Back');
      await phone.tap('Add effect');
      await phone.tap('Compressor');
      await phone.tap('Back');
      await addQuickControls(phone);
      await phone.tap('Done');
      await phone.tap('Mute Clap', 'switch');
      await phone.touch.drag(phone.find('slider', 'Snare volume'), { x: 0, y: 60 });
      await phone.touch.drag(phone.find('slider', 'Kick volume'), { x: 0, y: 25 });
      await capture('mix');
      await addBus(phone, 'Drums');
      await phone.tap(/^Drums goes to/);
      await phone.tap('New bus');
      await phone.find('textbox', 'Name').fill('Glue');
      await phone.tap('Add bus');
      await phone.find('radio', 'Glue').waitFor();
      await phone.tap('Done');
      await phone.tap('Glue strip');
      await phone.tap(/^Glue goes to/);
      await capture('mix-routing');
    },
  },
  {
    names: ['quick-control-editor'],
    async run(phone, capture) {
      await createProject(phone, 'Night Ferry');
      await openMix(phone);
      await addQuickControls(phone);
      await capture('quick-control-editor');
    },
  },
  {
    names: ['mix-pattern-channel', 'effect-picker'],
    async run(phone, capture) {
      await phone.tap('Open the demo song');
      await phone.tap('Drums channel');
      await phone.tap('Level and effects');
      await phone.waitForText(/^Patterns use their own/);
      await capture('mix-pattern-channel');
      await phone.tap('Master strip');
      await phone.tap('Add effect');
      await capture('effect-picker');
    },
  },
  ...EDITOR_PRESET_CHAINS.map((presets): Scene => ({
    names: Object.keys(presets).map(getEditorCaptureName),
    async run(phone, capture) {
      await createProject(phone, 'Night Ferry');
      await toggleSteps(phone, 0, [1, 5, 9, 13]);
      await openMix(phone);
      for (const [effectName, presetName] of Object.entries(presets)) {
        await addPreset(phone, effectName, presetName);
        await capture(getEditorCaptureName(effectName));
        await phone.tap('Back');
      }
    },
  })),
  ...(['small', 'landscape'] as const).map((viewport): Scene => ({
    names: [`mix-${viewport}`, `eq-${viewport}`],
    options: { viewport },
    async run(phone, capture) {
      await createProject(phone, 'Night Ferry');
      await phone.tap(/, step 1, /);
      await openMix(phone);
      if (viewport === 'landscape') {
        await capture('mix-landscape-strips');
        await phone.tap('Details', 'radio');
      }
      await addPreset(phone, 'Equalizer', 'Kick punch');
      await capture(`eq-${viewport}`);
      await phone.tap('Back');
      await addQuickControls(phone);
      await phone.tap('Done');
      await capture(`mix-${viewport}`);
      if (viewport !== 'small') return;
      await phone.tap('Show strip details');
      await capture('mix-small-details');
    },
  })),
];
