// The shape of a command, and the parsing of its arguments.
import { parseArgs } from 'node:util';
import { UserError } from '../../src/core/errors';
import type { Workspace } from './workspace';

export type Command = Readonly<{
  /** The arguments, as the help text shows them. */
  usage: string;
  /** Returns the result that is printed as JSON. */
  run(commandArguments: string[], workspace: Workspace): Promise<unknown>;
}>;

/** main.ts adds the command's usage to the message. */
export class UsageError extends UserError {}

export type ParsedArguments<PathName extends string> = Readonly<{
  paths: Readonly<Record<PathName, string>>;
  values: Readonly<Record<string, string | boolean | undefined>>;
}>;

/** Every name in `pathNames` is a required positional argument. */
export function parseArguments<const PathName extends string>(
  args: string[],
  pathNames: readonly PathName[],
  optionTypes: Readonly<Record<string, 'string' | 'boolean'>> = {},
): ParsedArguments<PathName> {
  const options = Object.fromEntries(Object.entries(optionTypes).map(([name, type]) => [name, { type }]));
  // Strict parsing refuses negative numbers as values, so the options are checked here.
  const { positionals, values } = parseArgs({ args, options, allowPositionals: true, strict: false });
  for (const [name, value] of Object.entries(values)) {
    if (!(name in optionTypes)) throw new UsageError(`Unknown option --${name}.`);
    if (typeof value !== optionTypes[name]) throw new UsageError(`Wrong or missing value for --${name}.`);
  }
  if (positionals.length !== pathNames.length) throw new UsageError('Wrong number of arguments.');
  const paths = Object.fromEntries(pathNames.map((name, index) => [name, positionals[index]]));
  return { paths: paths as Record<PathName, string>, values };
}

/** Returns undefined when the option is absent. */
export function parseChoice<const Choice extends string | number>(
  values: ParsedArguments<string>['values'],
  name: string,
  choices: readonly Choice[],
): Choice | undefined {
  const choice = choices.find((candidate) => String(candidate) === values[name]);
  if (choice === undefined && values[name] !== undefined) {
    throw new UsageError(`--${name} must be one of: ${choices.join(', ')}.`);
  }
  return choice;
}

/** Returns undefined when the option is absent. */
export function parseNumber(
  values: ParsedArguments<string>['values'],
  name: string,
  minimum: number,
  maximum: number,
): number | undefined {
  if (values[name] === undefined) return undefined;
  const value = values[name] === '' ? NaN : Number(values[name]);
  if (value >= minimum && value <= maximum) return value;
  throw new UsageError(`--${name} must be a number from ${minimum} to ${maximum}.`);
}
