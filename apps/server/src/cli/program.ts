import { Command } from 'commander';
import { version } from '../../../../package.json';
import { addAdminCommands } from './admin/commands';
import { addOperatorCommands } from './operatorCommands';

export function buildProgram(): Command {
  const program = new Command('pathlab')
    .description('The backend of the PathLab app, and the tools to run a lab on it')
    .version(version)
    .configureHelp({ showGlobalOptions: true })
    .addHelpText('after', '\nExample:\n  pathlab serve');
  addOperatorCommands(program);
  addAdminCommands(program);
  return program;
}
