#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../../../../package.json';
import { readConfig } from '../config';

const program = new Command('pathlab')
  .description('The backend of the PathLab app, and the tools to run a lab on it')
  .version(version);

program
  .command('serve')
  .description('Serve the API and the web build')
  .option('--demo', 'put the demo labs into an empty PostgreSQL database')
  .addHelpText('after', '\nExample:\n  PORT=4000 DATABASE_URL=postgres:///pathlab pathlab serve')
  .action(async (options: { demo?: boolean }) => {
    const { serve } = await import('./serve');
    await serve(readConfig(process.env), options);
  });

try {
  await program.parseAsync();
} catch (error) {
  console.error(`pathlab: ${(error as Error).message}`);
  process.exitCode = 1;
}
