import type { ApiRequest, LabApi, ManagedUser } from '@pathlab/contract';
import { ROLES, type Role } from '@pathlab/domain';
import type { Command } from 'commander';
import { addCommand } from '../command';
import { printTable } from '../print';
import { readNewPassword } from '../secrets';
import { asAdmin } from './connect';
import { chosenBranch, userParams } from './lookUp';
import { readImage } from './upload';

interface UserOptions {
  name?: string;
  roles?: Role[];
  branches?: string[];
  qualification?: string;
  registrationNo?: string;
}

const commaList = (typed: string): string[] =>
  typed
    .toLowerCase()
    .trim()
    .split(/\s*,\s*/);

const ROLES_HELP = `the main role, then any others: ${ROLES.join(', ')}`;

const withSignatoryOptions = (command: Command): Command =>
  command
    .option('--qualification <text>', 'printed under the results that the user verifies')
    .option('--registration-no <text>', 'the medical council number, printed there too');

async function branchIdsOf(api: LabApi, codes: (string | undefined)[]): Promise<string[]> {
  const open = (await api.listAllBranches({})).items.filter(({ active }) => active);
  return codes.map((code) => chosenBranch(open, code).id);
}

async function printUsers(api: LabApi, users: ManagedUser[]): Promise<void> {
  const codes = new Map((await api.listAllBranches({})).items.map(({ id, code }) => [id, code]));
  printTable([
    ['Login', 'Name', 'Roles', 'Branches', 'Qualification', 'Reg. no.', 'Signature', 'Active'],
    ...users.map((user) => [
      user.username,
      user.displayName,
      [user.role, ...user.extraRoles].join(','),
      user.branchIds.map((id) => codes.get(id)).join(','),
      user.qualification,
      user.registrationNo,
      user.hasSignature,
      user.active,
    ]),
  ]);
}

async function change(
  api: LabApi,
  username: string,
  body: ApiRequest<'changeUser'>['body'],
): Promise<void> {
  await printUsers(api, [await api.changeUser({ params: await userParams(api, username), body })]);
}

export function addUserCommands(admin: Command): void {
  const user = addCommand(admin, 'user', "The lab's logins", 'pathlab admin user list');

  addCommand(user, 'list', 'List the logins', 'pathlab admin user list').action(() =>
    asAdmin(admin, async (api) => printUsers(api, (await api.listUsers({})).items)),
  );

  withSignatoryOptions(
    addCommand(
      user,
      'add <username>',
      'Create a login. Its password is asked for, or read from PATHLAB_NEW_PASSWORD or standard input',
      'pathlab admin user add pooja --name "Pooja Nair" --roles frontdesk,technician --branches MN',
    )
      .requiredOption('--name <name>', 'the full name')
      .requiredOption('--roles <roles>', ROLES_HELP, commaList)
      .option('--branches <codes>', 'needed where the lab has several', commaList),
  ).action((username: string, options: UserOptions & { name: string; roles: [Role, ...Role[]] }) =>
    asAdmin(admin, async (api) => {
      const { name, roles, branches = [undefined], ...signatory } = options;
      const [role, ...extraRoles] = roles;
      const branchIds = await branchIdsOf(api, branches);
      const login = { username, displayName: name, password: await readNewPassword(username) };
      const body = { ...login, ...signatory, role, extraRoles, branchIds };
      await printUsers(api, [await api.addUser({ body })]);
    }),
  );

  withSignatoryOptions(
    addCommand(
      user,
      'set <username>',
      "Change a login's name, roles, branches or signatory details",
      'pathlab admin user set asha --roles owner,pathologist --qualification "MD (Pathology)"',
    )
      .option('--name <name>', 'the full name')
      .option('--roles <roles>', ROLES_HELP, commaList)
      .option('--branches <codes>', 'all the branches that the user may open', commaList),
  ).action((username: string, { name, roles, branches, ...signatory }: UserOptions) =>
    asAdmin(admin, async (api) =>
      change(api, username, {
        ...signatory,
        displayName: name,
        role: roles?.[0],
        extraRoles: roles?.slice(1),
        branchIds: branches && (await branchIdsOf(api, branches)),
      }),
    ),
  );

  for (const [verb, active, description] of [
    ['deactivate', false, 'Stop a login at once, keeping its name on past work'],
    ['activate', true, 'Let a deactivated login sign in again'],
  ] as const) {
    addCommand(user, `${verb} <username>`, description, `pathlab admin user ${verb} pooja`).action(
      (username: string) => asAdmin(admin, (api) => change(api, username, { active })),
    );
  }

  addCommand(
    user,
    'reset-password <username>',
    'Give a login a new password, which is asked for, or read from PATHLAB_NEW_PASSWORD or standard input',
    'pathlab admin user reset-password pooja',
  ).action((username: string) =>
    asAdmin(admin, async (api) => {
      const params = await userParams(api, username);
      await api.resetPassword({ params, body: { password: await readNewPassword(username) } });
      console.log(`${username} has a new password, and is signed out everywhere.`);
    }),
  );

  addCommand(
    user,
    'signature <username> [image]',
    "Set the signature that is printed above a pathologist's name",
    'pathlab admin user signature meera signature.png',
  )
    .option('--remove', 'print no signature')
    .action((username: string, path: string | undefined, { remove }: { remove?: boolean }) =>
      asAdmin(admin, async (api) => {
        const body = { file: await readImage(path, remove) };
        const params = await userParams(api, username);
        await printUsers(api, [await api.setSignature({ params, body })]);
      }),
    );
}
