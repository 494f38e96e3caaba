import { LAB_PLANS } from '@pathlab/domain';
import type { Command, Option } from 'commander';
import { readConfig } from '../config';
import { addCommand, choice } from './command';

// Loaded on use, so that --help and the admin commands start without the server's code.
const operate = (): Promise<typeof import('./operate')> => import('./operate');

const plan = (): Option => choice('--plan <plan>', 'a trial has no mobile access', LAB_PLANS);
const addon = (): Option => choice('--mobile-addon <state>', 'the mobile add-on', ['on', 'off']);

const NEW_PASSWORD_HELP =
  '\nThe password is asked for, or read from PATHLAB_NEW_PASSWORD or standard input.';

export function addOperatorCommands(program: Command): void {
  addCommand(
    program,
    'serve',
    'Serve the API and the web build; without DATABASE_URL, the demo labs',
    'PORT=4000 DATABASE_URL=postgres://pathlab@localhost/pathlab pathlab serve',
  )
    .option('--demo', 'put the demo labs into an empty PostgreSQL database')
    .action(async (options) => (await import('./serve')).serve(readConfig(process.env), options));

  addCommand(
    program,
    'migrate',
    "Create or update the database's tables, as serve also does when it starts",
    'DATABASE_URL=postgres://pathlab@localhost/pathlab pathlab migrate',
  ).action(async () => (await operate()).migrateDatabase());

  const lab = addCommand(
    program,
    'lab',
    'Create labs and set their plans, on the database in DATABASE_URL',
    'pathlab lab list',
  );

  addCommand(
    lab,
    'create',
    'Create a lab with its first branch and its owner',
    'pathlab lab create --code CITY --name "City Diagnostics" \\',
    '  --branch-code MN --branch-name "Main Road" --owner asha --owner-name "Asha Rao"',
  )
    .requiredOption('--code <code>', 'what staff type to sign in')
    .requiredOption('--name <name>', "the lab's name, as printed")
    .requiredOption('--branch-code <code>', '1 to 3 letters or digits that start each bill number')
    .requiredOption('--branch-name <name>', "the first branch's name")
    .requiredOption('--owner <username>', "the owner's login")
    .requiredOption('--owner-name <name>', "the owner's full name")
    .addOption(plan().default('cloud'))
    .addOption(addon().default('on'))
    .addHelpText('after', NEW_PASSWORD_HELP)
    .action(async (options) => (await operate()).create(options));

  addCommand(
    lab,
    'set <lab>',
    "Change a lab's plan or mobile add-on, from its next request",
    'pathlab lab set CITY --plan cloud --mobile-addon on',
  )
    .addOption(plan())
    .addOption(addon())
    .action(async (code, options) => (await operate()).subscribe(code, options));

  addCommand(lab, 'list', 'List the labs', 'pathlab lab list').action(async () =>
    (await operate()).list(),
  );

  addCommand(
    lab,
    'reset-password <lab> <username>',
    'Give a new password to an owner who cannot sign in',
    'pathlab lab reset-password CITY asha',
  )
    .addHelpText('after', NEW_PASSWORD_HELP)
    .action(async (code, username) => (await operate()).resetPassword(code, username));
}
