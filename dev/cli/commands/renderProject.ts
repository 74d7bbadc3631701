// render-project: exports a package or a project document as the Export screen does.
import fs from 'node:fs';
import { dirname, extname, join } from 'node:path';
import { UserError } from '../../../src/core/errors';
import { parseJson } from '../../../src/core/slicedJson';
import { createTaskRunner } from '../../../src/core/slicing';
import type { ExportOptions } from '../../../src/export/exportPlan';
import { describeMissingSamples } from '../../../src/library/sampleRecords';
import { PROJECT_FORMAT } from '../../../src/project/projectFormat';
import { getLeadingPattern } from '../../../src/project/summary';
import type { Runtime } from '../../../src/runtime/createRuntime';
import { DamagedDocumentError, decodeDocument } from '../../../src/storage/documentFormat';
import { parseArguments, parseChoice, type Command, type ParsedArguments } from '../Command';
import type { Workspace } from '../workspace';

const OPTION_TYPES = {
  scope: 'string',
  pattern: 'string',
  format: 'string',
  'bit-depth': 'string',
  'sample-rate': 'string',
  stems: 'boolean',
  buses: 'boolean',
  loop: 'boolean',
  arpeggiator: 'boolean',
} as const;

type AddedProjects = Readonly<{ projectIds: readonly string[]; repairs: readonly string[] }>;

/** Takes a project or an unzipped package's manifest. Audio is looked up relative to the file. */
async function addProjectDocument({ runtime, copyIn }: Workspace, hostPath: string): Promise<AddedProjects> {
  const { runTask } = createTaskRunner();
  const text = await runtime.ports.audioEngine.readTextFile(copyIn(hostPath).path);
  const value = await runTask(parseJson(text)).catch(() => {
    throw new DamagedDocumentError('project', 'it is not valid JSON');
  });
  const content = (value as { project?: unknown } | null)?.project ?? value;
  const { document: project, repairs } = await runTask(decodeDocument(PROJECT_FORMAT, content));
  for (const { filePath } of project.samples) {
    const audioPath = join(dirname(hostPath), filePath);
    if (fs.existsSync(audioPath)) copyIn(audioPath, filePath);
  }
  await runtime.projects.addProject(project);
  return { projectIds: [project.id], repairs };
}

async function openProject(workspace: Workspace, hostPath: string): Promise<void> {
  const { runtime, copyIn } = workspace;
  const { projectIds, repairs } = await (extname(hostPath).toLowerCase() === '.json'
    ? addProjectDocument(workspace, hostPath)
    : runtime.packages.importPackage(copyIn(hostPath).path));
  if (projectIds.length !== 1)
    throw new UserError(`This backup holds ${projectIds.length} projects. Pass a package of one.`);
  repairs.forEach((repair) => console.error(repair));
  await runtime.projects.openProject(projectIds[0] ?? '');
}

function parseExportOptions(
  { exports, session }: Runtime,
  values: ParsedArguments<string>['values'],
): ExportOptions {
  const defaults = exports.getDefaultOptions();
  const project = session.getProject();
  return {
    scope: parseChoice(values, 'scope', ['pattern', 'arrangement']) ?? defaults.scope,
    patternSlot:
      parseChoice(
        values,
        'pattern',
        project.patterns.map(({ slot }) => slot),
      ) ?? getLeadingPattern(project).slot,
    format: parseChoice(values, 'format', ['wav', 'midi']) ?? defaults.format,
    bitDepth: parseChoice(values, 'bit-depth', [16, 24]) ?? defaults.bitDepth,
    sampleRate: parseChoice(values, 'sample-rate', [44100, 48000]) ?? project.sampleRate,
    stems: values.stems === true,
    includesBuses: values.buses === true,
    isLoop: values.loop === true,
    includesArpeggiator: values.arpeggiator === true,
  };
}

export const renderProjectCommand: Command = {
  usage:
    '<package or project.json> <outputDirectory> [--scope pattern|arrangement] [--pattern 1-16] [--format wav|midi] ' +
    '[--bit-depth 16|24] [--sample-rate 44100|48000] [--stems] [--buses] [--loop] [--arpeggiator]',
  async run(commandArguments, workspace) {
    const { runtime } = workspace;
    const { paths, values } = parseArguments(commandArguments, ['input', 'outputDirectory'], OPTION_TYPES);
    await openProject(workspace, paths.input);
    const options = parseExportOptions(runtime, values);
    const { missingSamples, plan } = await runtime.exports.checkExport(options);
    if (missingSamples.length > 0) throw new UserError(describeMissingSamples(missingSamples));
    if (plan.soloedNames.length > 0) console.error(`Solo is on: ${plan.soloedNames.join(', ')}.`);

    const job = await runtime.exports.startExport(options);
    if (job.state !== 'done')
      throw new UserError(job.state === 'failed' ? job.message : 'The export was cancelled.');
    const files = job.files.map(({ label, fileName, path, sizeBytes, peak, clippedSampleCount }) => {
      const hostPath = join(paths.outputDirectory, label + extname(fileName));
      workspace.copyOut(path, hostPath);
      return { path: hostPath, sizeBytes, peak, clippedSampleCount };
    });
    return { scope: options.scope, durationSeconds: plan.durationSeconds, files };
  },
};
