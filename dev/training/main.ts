// npm run train [-- melody|beatbox]: rewrites src/transcription/models/ from the recordings in the test data's audio/.
import { withWorkspace } from '../cli/workspace';
import { trainBeatbox } from './trainBeatbox';
import { trainMelody } from './trainMelody';

void withWorkspace(async (workspace) => {
  if (process.argv[2] !== 'melody') await trainBeatbox(workspace);
  if (process.argv[2] !== 'beatbox') await trainMelody(workspace);
});
