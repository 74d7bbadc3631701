// Runs one clang task at a time for buildEngine. Replies with an empty string, or with the diagnostics of a failure.
import fs from 'node:fs';
import path from 'node:path';
import { runClang } from '@yowasp/clang';

function createFileTree(files) {
  const tree = {};
  for (const [name, contents] of files) {
    const segments = name.split('/');
    const fileName = segments.pop();
    segments.reduce((directory, segment) => (directory[segment] ??= {}), tree)[fileName] = contents;
  }
  return tree;
}

process.on('message', async ({ flags, files, inputNames, outputName, objectDirectory }) => {
  const inputs = inputNames.map((name) => [name, fs.readFileSync(path.join(objectDirectory, name))]);
  let diagnostics = '';
  const appendDiagnostics = (bytes) => (diagnostics += Buffer.from(bytes ?? []).toString());
  const options = { decodeASCII: false, stderr: appendDiagnostics, fetchProgress: () => {} };
  try {
    // The download progress is printed unless the call that loads the compiler has no arguments.
    await runClang(null, {}, options);
    const outputs = await runClang(
      ['clang++', ...flags, '-o', outputName],
      createFileTree([...files, ...inputs]),
      options,
    );
    // Renamed into place, so that an interrupted build leaves no partial object in the cache.
    const temporaryPath = path.join(objectDirectory, `${outputName}.${process.pid}.tmp`);
    fs.writeFileSync(temporaryPath, outputs[outputName]);
    fs.renameSync(temporaryPath, path.join(objectDirectory, outputName));
    process.send('');
  } catch (error) {
    process.send(diagnostics || String(error));
  }
});
