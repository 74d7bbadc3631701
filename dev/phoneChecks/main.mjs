// Checks the phone code that cannot be compiled without the platforms' SDKs. Prints each problem and exits 1.
import { checkBuildFiles, checkPermissions } from './projectFiles.mjs';
import { checkSpecs } from './specs.mjs';
import { checkSyntax } from './syntax.mjs';
import { checkWorklets } from './worklets.mjs';

const problems = [
  ...checkSpecs(),
  ...(await checkSyntax()),
  ...checkBuildFiles(),
  ...checkPermissions(),
  ...checkWorklets(),
];
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
