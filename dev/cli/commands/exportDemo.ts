// export-demo: writes the demo song as a project package.
import { parseArguments, type Command } from '../Command';

export const exportDemoCommand: Command = {
  usage: '<output.tactus>',
  async run(commandArguments, { runtime, copyOut }) {
    const { paths } = parseArguments(commandArguments, ['output']);
    copyOut(await runtime.packages.exportProject(await runtime.projects.openDemoProject()), paths.output);
    return { path: paths.output };
  },
};
