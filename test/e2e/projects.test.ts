import { createProject, toggleSteps } from '../../dev/browser/flows';
import { setUpPhones } from './setUpPhones';

/** Autosave runs one second after the last edit. */
const AUTOSAVE_WAIT_MS = 3000;

const startPhone = setUpPhones();

async function startOnProjectList() {
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry');
  await phone.tap('Projects', 'tab');
  return phone;
}

test('acceptance check 1: a fresh install shows the empty Projects screen and no sign-in', async () => {
  const phone = await startPhone();
  await phone.waitForText('Create your first project');
  expect(await phone.page.getByText(/sign.?in|log.?in|account/i).count()).toBe(0);
});

test('a project and its steps are still there after a restart', async () => {
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry', 92.5);
  await toggleSteps(phone, 0, [5]);
  await phone.page.waitForTimeout(AUTOSAVE_WAIT_MS);
  await phone.reload();
  await phone.waitForText('92.5 BPM');
  await phone.tap('Open Night Ferry');
  await phone.find('button', /, step 5, on/).waitFor();
});

test('an empty name is refused with a message', async () => {
  const phone = await startPhone();
  await phone.tap('New project');
  await phone.find('textbox', 'Name').fill('  ');
  await phone.waitForText('Enter a name.');
  expect(await phone.find('button', 'Create project').isDisabled()).toBe(true);
});

test('closing the form asks before it discards a typed name', async () => {
  const phone = await startPhone();
  await phone.tap('New project');
  await phone.find('textbox', 'Name').fill('Low Tide');
  await phone.tap('Close');
  await phone.tap('Discard');
  await phone.waitForText('Create your first project');
});

test('a tempo of 0 is refused with a message', async () => {
  const phone = await startPhone();
  await phone.tap('New project');
  await phone.tap(/^Type tempo/);
  await phone.find('textbox', 'Value').fill('0');
  await phone.tap('Set');
  await phone.waitForText('Enter a number from 40 to 300.');
});

test('a renamed project shows its new name', async () => {
  const phone = await startOnProjectList();
  await phone.tap('Actions for Night Ferry');
  await phone.tap('Rename');
  await phone.find('textbox', 'Name').fill('Low Tide');
  await phone.tap('Save');
  await phone.find('button', 'Open Low Tide').waitFor();
});

test('a duplicate joins the list', async () => {
  const phone = await startOnProjectList();
  await phone.tap('Actions for Night Ferry');
  await phone.tap('Duplicate');
  await phone.find('button', 'Open Night Ferry copy').waitFor();
});

test('a deleted project leaves the list, and Undo brings it back', async () => {
  const phone = await startOnProjectList();
  await phone.tap('Actions for Night Ferry');
  await phone.tap('Delete');
  await phone.waitForText('Delete Night Ferry?');
  await phone.tap('Delete');
  await phone.waitForText('Create your first project');
  await phone.tap('Undo');
  await phone.find('button', 'Open Night Ferry').waitFor();
});

test('an exported package imports on another phone', async () => {
  const sender = await startOnProjectList();
  await sender.tap('Actions for Night Ferry');
  const packagePath = await sender.receiveFile(() => sender.tap('Export package'));
  const receiver = await startPhone();
  await receiver.pickFiles([packagePath], () => receiver.tap('Import'));
  await receiver.find('button', 'Open Night Ferry').waitFor();
});
