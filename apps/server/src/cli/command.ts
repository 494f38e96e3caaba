import { Option, type Command } from 'commander';
import type { z } from 'zod';

/** Adds a command. Its help always ends with an example. */
export const addCommand = (
  parent: Command,
  usage: string,
  description: string,
  ...examples: [string, ...string[]]
): Command =>
  parent
    .command(usage)
    .description(description)
    .addHelpText('after', `\nExample:\n${examples.map((line) => `  ${line}`).join('\n')}`);

export const choice = (flags: string, description: string, values: readonly string[]): Option =>
  new Option(flags, description).choices(values);

/** "branchCode" as "--branch-code". */
const flagFor = (key: string): string => `--${key.replace(/[A-Z]/g, '-$&').toLowerCase()}`;

/** Checks a command's options against the rules that the API applies. */
export function checked<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path: [key], message }) =>
    key === undefined ? message : `${flagFor(String(key))}: ${message}`,
  );
  throw new Error(lines.join('\n'));
}
