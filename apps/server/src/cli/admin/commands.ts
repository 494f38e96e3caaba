import { Option, type Command } from 'commander';
import { addCommand } from '../command';
import { addBranchCommands } from './branchCommands';
import { addLabCommands } from './labCommands';
import { addMasterCommands } from './masterCommands';
import { addRecordCommands } from './recordCommands';
import { addUserCommands } from './userCommands';

export function addAdminCommands(program: Command): void {
  const admin = addCommand(
    program,
    'admin',
    "Keep a lab's logins and masters, through its server, signed in as one of its users",
    'export PATHLAB_URL=https://lab.example.com PATHLAB_LAB=CITY PATHLAB_USER=asha',
    'pathlab admin user list',
  )
    .addOption(
      new Option('--server <url>', "the server's address")
        .env('PATHLAB_URL')
        .default('http://127.0.0.1:4000'),
    )
    .addOption(new Option('--lab <code>', "the lab's code").env('PATHLAB_LAB'))
    .addOption(new Option('--user <username>', 'who signs in').env('PATHLAB_USER'))
    .option('--yes', 'agree to what the server warns of')
    .addHelpText(
      'after',
      '\nYour password is asked for, or read from PATHLAB_PASSWORD or standard input.',
    );
  addUserCommands(admin);
  addBranchCommands(admin);
  addLabCommands(admin);
  addMasterCommands(admin);
  addRecordCommands(admin);
}
