import type { ApiRequest, ManagedBranch } from '@pathlab/contract';
import type { Command } from 'commander';
import { addCommand } from '../command';
import { printTable } from '../print';
import { asAdmin } from './connect';
import { branchWithCode } from './lookUp';

const printBranches = (branches: ManagedBranch[]): void =>
  printTable([
    ['Code', 'Name', 'Address', 'Active'],
    ...branches.map(({ code, name, address, active }) => [code, name, address, active]),
  ]);

export function addBranchCommands(admin: Command): void {
  const branch = addCommand(admin, 'branch', "The lab's branches", 'pathlab admin branch list');

  const change = (code: string, body: ApiRequest<'changeBranch'>['body']): Promise<void> =>
    asAdmin(admin, async (api) => {
      const { id } = branchWithCode((await api.listAllBranches({})).items, code);
      printBranches([await api.changeBranch({ params: { id }, body })]);
    });

  addCommand(branch, 'list', 'List the branches', 'pathlab admin branch list').action(() =>
    asAdmin(admin, async (api) => printBranches((await api.listAllBranches({})).items)),
  );

  addCommand(
    branch,
    'add <code>',
    'Open a branch. Its code, of 1 to 3 letters or digits, starts its bill numbers for good',
    'pathlab admin branch add ST --name "Station Road"',
  )
    .requiredOption('--name <name>', "the branch's name")
    .option('--address <text>', "the branch's address")
    .action((code: string, options: { name: string; address?: string }) =>
      asAdmin(admin, async (api) =>
        printBranches([await api.addBranch({ body: { code, ...options } })]),
      ),
    );

  addCommand(
    branch,
    'set <code>',
    "Change a branch's name or address",
    'pathlab admin branch set ST --address "4 Station Road, Pune"',
  )
    .option('--name <name>', "the branch's name")
    .option('--address <text>', "the branch's address")
    .action(change);

  for (const [verb, active, description] of [
    ['deactivate', false, 'Close a branch, keeping its records'],
    ['activate', true, 'Open a closed branch again'],
  ] as const) {
    addCommand(branch, `${verb} <code>`, description, `pathlab admin branch ${verb} ST`).action(
      (code: string) => change(code, { active }),
    );
  }
}
