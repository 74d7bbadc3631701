// Steps on the Arrange tab. Those that touch the canvas expect its initial zoom and scroll position.
import type { Phone } from './openPhone';
import { getPoint, type Point } from './touch';

const HEADER_WIDTH = 80;
export const POINTS_PER_BAR = 36;
/** In portrait, below the overview. */
const RULER_Y = 55;

/** `bar` counts from 0. `yRatio` runs down the header button of the row, named as in "Drums channel". */
export async function getRowPoint(
  phone: Phone,
  headerName: string,
  bar: number,
  yRatio = 0.5,
): Promise<Point> {
  const { x } = await getPoint(phone.find('slider', 'Timeline'), 0, 0);
  const { y } = await getPoint(phone.find('button', headerName), 0, yRatio);
  return { x: x + HEADER_WIDTH + bar * POINTS_PER_BAR, y };
}

export async function getRulerPoint(phone: Phone, bar: number): Promise<Point> {
  const { x, y } = await getPoint(phone.find('slider', 'Timeline'), 0, 0);
  return { x: x + HEADER_WIDTH + bar * POINTS_PER_BAR, y: y + RULER_Y };
}

export async function seekToBar(phone: Phone, bar: number): Promise<void> {
  await phone.touch.tap(await getRulerPoint(phone, bar));
}

export async function waitForSheetToClose(phone: Phone): Promise<void> {
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Imports the file onto a new channel at the playhead, and leaves its clip selected. */
export async function addAudioFile(phone: Phone, filePath: string, channelName: string): Promise<void> {
  await phone.tap(/^Add( a clip)?$/);
  await phone.pickFiles([filePath], () => phone.tap('Audio file'));
  await phone.find('button', `${channelName} channel`).waitFor();
}

/** Opens a lane of the channel's own strip or effects. */
export async function addLane(phone: Phone, channelName: string, parameterName: string): Promise<void> {
  await phone.tap(`${channelName} channel`);
  await phone.tap('Automate');
  await phone.tap(new RegExp(`(^|, )${parameterName}$`));
  await phone.find('button', `${parameterName} lane`).waitFor();
  await waitForSheetToClose(phone);
}
