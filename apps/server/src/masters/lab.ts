import type { LabSettings } from '@pathlab/contract';
import type { Tx } from '../db/database';
import { only } from '../db/queries';
import { labs } from '../db/schema';

/** Changes to one lab's masters take turns, so that each checks what the last one left. */
export async function lockMasters(tx: Tx): Promise<void> {
  await tx.select({ id: labs.id }).from(labs).for('no key update');
}

const settingsOf = (lab: typeof labs.$inferSelect): LabSettings => ({
  ...lab,
  hasLetterhead: lab.letterheadFileId !== null,
});

export const readLab = async (tx: Tx): Promise<LabSettings> =>
  settingsOf(only(await tx.select().from(labs)));

export async function changeLab(
  tx: Tx,
  changes: Partial<typeof labs.$inferInsert>,
): Promise<LabSettings> {
  // Drizzle refuses an update that sets nothing, so the code is set to itself.
  const rows = await tx
    .update(labs)
    .set({ ...changes, code: labs.code })
    .returning();
  return settingsOf(only(rows));
}
