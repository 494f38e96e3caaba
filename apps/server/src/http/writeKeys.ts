import { apiError, endpoints, type EndpointName } from '@pathlab/contract';
import { and, eq, sql } from 'drizzle-orm';
import { reusable } from '../db/database';
import { found, placeholders } from '../db/queries';
import { writes } from '../db/schema';
import type { Context } from './context';

export interface KeyedWrite {
  key: string;
  endpoint: EndpointName;
  fingerprint: string;
}

const writeByKey = reusable((db) =>
  db
    .select()
    .from(writes)
    .where(
      and(eq(writes.userId, sql.placeholder('userId')), eq(writes.key, sql.placeholder('key'))),
    ),
);

const insertWrite = reusable((db) =>
  db
    .insert(writes)
    .values(placeholders('userId', 'key', 'endpoint', 'fingerprint', 'branchIds', 'reply')),
);

const selectWrite = (ctx: Context, key: string): Promise<(typeof writes.$inferSelect)[]> =>
  writeByKey(ctx.tx, { userId: ctx.caller.user.id, key });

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
  await insertWrite(ctx.tx, {
    ...write,
    userId: ctx.caller.user.id,
    branchIds: [...ctx.usedBranchIds],
    reply,
  });
}

export async function findReply(ctx: Context, key: string): Promise<unknown> {
  return JSON.parse(replyIfStillAllowed(ctx, found(await selectWrite(ctx, key), 'saved write')));
}
