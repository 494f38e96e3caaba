import { labCode, labDetails, newBranch, newUser } from '@pathlab/contract';
import { LAB_PLANS } from '@pathlab/domain';
import { z } from 'zod';
import type { Database } from '../db/database';
import { labs } from '../db/schema';
import { newId } from '../db/schema/columns';
import { addBranch } from './branches';
import { addUser } from './users';

export const newLab = z.object({
  code: labCode,
  name: labDetails.shape.name,
  plan: z.enum(LAB_PLANS),
  mobileAddon: z.boolean(),
  branchCode: newBranch.shape.code,
  branchName: newBranch.shape.name,
  owner: newUser.shape.username,
  ownerName: newUser.shape.displayName,
});

/** A lab with its first branch and its owner's login. */
export async function createLab(
  db: Database,
  { branchCode, branchName, owner, ownerName, ...lab }: z.output<typeof newLab>,
  password: string,
): Promise<void> {
  const id = newId();
  await db.write(id, async (tx) => {
    const added = await tx
      .insert(labs)
      .values({ ...lab, id, demo: false })
      .onConflictDoNothing()
      .returning({ id: labs.id });
    if (added.length === 0) throw new Error(`A lab with the code ${lab.code} already exists.`);
    const branch = await addBranch(tx, { code: branchCode, name: branchName });
    const login = { username: owner, displayName: ownerName, password };
    await addUser(tx, { ...login, role: 'owner', branchIds: [branch.id] });
  });
}
