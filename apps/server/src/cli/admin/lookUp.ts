// People name a user by login and a branch by code; the API takes ids.
import type { LabApi } from '@pathlab/contract';

export function branchWithCode<Branch extends { code: string }>(
  branches: Branch[],
  typed: string,
): Branch {
  const branch = branches.find(({ code }) => code === typed.toUpperCase());
  if (branch) return branch;
  const codes = branches.map(({ code }) => code).join(', ');
  throw new Error(`No branch has the code ${typed}. Choose from: ${codes}.`);
}

/** The branch that --branch names, which may be left out where there is only one. */
export function chosenBranch<Branch extends { code: string }>(
  branches: Branch[],
  typed: string | undefined,
): Branch {
  if (typed !== undefined) return branchWithCode(branches, typed);
  const [first, second] = branches;
  if (first && !second) return first;
  throw new Error(`Name a branch: ${branches.map(({ code }) => code).join(', ')}.`);
}

export async function userParams(api: LabApi, typed: string): Promise<{ id: string }> {
  const { items } = await api.listUsers({});
  const user = items.find(({ username }) => username === typed.toLowerCase());
  if (!user) throw new Error(`No login is named ${typed}. See "pathlab admin user list".`);
  return { id: user.id };
}
