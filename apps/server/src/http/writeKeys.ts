import { apiError, endpoints, type EndpointName } from '@pathlab/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { found } from '../db/queries';
import { writes } from '../db/schema';
import type { Context } from './context';

export interface KeyedWrite {
  key: string;
  endpoint: EndpointName;
  fingerprint: string;
}

const callersKey = (ctx: Context, key: string): SQL | undefined =>
  and(eq(writes.userId, ctx.caller.user.id), eq(writes.key, key));

const selectWrite = (ctx: Context, key: string): Promise<(typeof writes.$inferSelect)[]> =>
  ctx.tx.select().from(writes).where(callersKey(ctx, key));

function replyIfStillAllowed(ctx: Context, write: typeof writes.$inferSelect): string {
  ctx.requireAccess(endpoints[write.endpoint as EndpointName].access);
  write.branchIds.forEach((branchId) => ctx.requireBranch(branchId));
  return write.reply;
}

/** Holds the key until the transaction ends. Gives the first reply if the write was done before. */
export async function claimKey(ctx: Context, write: KeyedWrite): Promise<string | undefined> {
  const lockName = `${ctx.caller.user.id} ${write.key}`;
  await ctx.tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
  const [earlier] = await selectWrite(ctx, write.key);
  if (!earlier) return undefined;
  if (earlier.fingerprint !== write.fingerprint) {
    throw apiError('key_reused', 'This idempotency key was already used for a different request.');
  }
  return replyIfStillAllowed(ctx, earlier);
}

export async function keepReply(ctx: Context, write: KeyedWrite, reply: string): Promise<void> {
  await ctx.tx
    .insert(writes)
    .values({ ...write, userId: ctx.caller.user.id, branchIds: [...ctx.usedBranchIds], reply });
}

export async function findReply(ctx: Context, key: string): Promise<unknown> {
  return JSON.parse(replyIfStillAllowed(ctx, found(await selectWrite(ctx, key), 'saved write')));
}
