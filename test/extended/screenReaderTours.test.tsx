import { createTestStudio } from '../support/createTestRuntime';
import { enableSteps } from '../support/projectFixtures';
import { renderApp } from '../support/renderApp';
import { activate, listControlProblems } from '../support/screenReader';

describe('every control has a role and a name, and can be focused', () => {
  /** Each step activates a control and checks the screen or sheet that it leads to. */
  const TOURS: Record<string, [role: string, name: string | RegExp][]> = {
    Projects: [
      ['button', 'Actions for Night Ferry'],
      ['button', 'Rename'],
      ['button', 'Close'],
      ['button', 'New project'],
      ['button', 'Close'],
      ['button', 'Settings'],
      ['button', 'Close'],
      ['button', 'More'],
      ['button', 'Library'],
      ['radio', 'Kits'],
    ],
    Beat: [
      ['button', /^Tracks, /],
      ['button', 'Done'],
      ['adjustable', 'Tempo'],
      ['button', 'Done'],
      ['button', 'Record audio'],
      ['button', 'Back'],
      ['button', 'Idea Rec'],
      ['button', 'Back'],
      ['button', 'Beat DNA'],
      ['button', 'Back'],
      ['radio', 'Notes'],
      ['radio', 'Pads'],
      ['button', 'Options for pad 1'],
      ['button', 'Edit sample'],
    ],
    Keys: [
      ['button', 'Add instrument'],
      ['radio', 'Virtual analog'],
      ['button', 'Edit Filter'],
      ['button', 'Done'],
      ['switch', 'Arpeggiator settings'],
    ],
    Arrange: [
      ['button', 'Add a clip'],
      ['button', 'Pattern'],
      ['radio', 'Pattern 1'],
      ['button', 'Inspect'],
      ['button', 'Done'],
      ['button', 'Export'],
    ],
    Mix: [
      ['button', /^Kick goes to/],
      ['button', 'Done'],
      ['button', 'Add effect'],
      ['button', 'Equalizer'],
    ],
  };

  test.each(Object.entries(TOURS))('on %s and what opens from it', async (tabName, steps) => {
    const runtime = await createTestStudio({ engine: 'silent' });
    runtime.session.applyEdit((project) => enableSteps(project, 0, [0]));
    await renderApp(runtime);
    await activate('tab', tabName);
    const problems = listControlProblems();
    for (const [role, name] of steps) {
      await activate(role, name);
      problems.push(...listControlProblems());
    }
    expect([...new Set(problems)]).toEqual([]);
  });
});
