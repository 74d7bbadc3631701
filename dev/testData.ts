// Where the test data is. It is outside the repository: CONTRIBUTING.md says what the directory holds.
import path from 'node:path';

const DEFAULT_DIRECTORY = path.join(__dirname, '../../shared');

export function getTestDataPath(...segments: string[]): string {
  return path.resolve(process.env.TACTUS_TEST_DATA_DIRECTORY ?? DEFAULT_DIRECTORY, ...segments);
}
