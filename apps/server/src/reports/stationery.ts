import { eq, sql } from 'drizzle-orm';
import { isAnyOf, only } from '../db/queries';
import { branches, files, labs, users } from '../db/schema';
import type { Context } from '../http/context';
import type { Signatory, Stationery } from '../pdf/views';

/** A lab with no letterhead gets plain paper, which still names it. */
export async function loadStationery(
  { tx }: Context,
  branchId: string,
  onLetterhead: boolean,
): Promise<Stationery> {
  const { lab, branch, image } = only(
    await tx
      .select({ lab: labs, branch: branches, image: files.bytes })
      .from(labs)
      .innerJoin(branches, eq(branches.id, branchId))
      .leftJoin(files, onLetterhead ? eq(files.id, labs.letterheadFileId) : sql`false`),
  );
  return {
    labName: lab.name,
    contactLines: [branch.address || lab.address, lab.phone && `Phone ${lab.phone}`].filter(
      Boolean,
    ),
    branchName: branch.name,
    demo: lab.demo,
    letterhead: image && { image, topMm: lab.letterheadTopMm, bottomMm: lab.letterheadBottomMm },
  };
}

export async function loadSignatories({ tx }: Context, userIds: string[]): Promise<Signatory[]> {
  const rows = await tx
    .select({
      name: users.displayName,
      qualification: users.qualification,
      registrationNo: users.registrationNo,
      signature: files.bytes,
    })
    .from(users)
    .leftJoin(files, eq(files.id, users.signatureFileId))
    .where(isAnyOf(users.id, userIds))
    .orderBy(users.id);
  return rows.map(({ name, qualification, registrationNo, signature }) => ({
    name,
    credentials: [qualification, registrationNo && `Reg. no. ${registrationNo}`].filter(Boolean),
    signature,
  }));
}

export const loadLetterhead = ({ tx }: Context): Promise<{ bytes: Uint8Array }[]> =>
  tx
    .select({ bytes: files.bytes })
    .from(labs)
    .innerJoin(files, eq(files.id, labs.letterheadFileId));
