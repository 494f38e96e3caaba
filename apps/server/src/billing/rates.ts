import { apiError, type PricedItem } from '@pathlab/contract';
import { DEFAULT_REFERRER, lineOfItem, type BillLine, type Paise } from '@pathlab/domain';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Tx } from '../db/database';
import { found, isAnyOf } from '../db/queries';
import { catalogItems, clients } from '../db/schema';
import { refusalError } from '../http/context';
import type { Handlers } from '../http/handler';

type CatalogRow = PricedItem & { active: boolean };

async function pricedItems(tx: Tx, clientId: string | null, which: SQL): Promise<CatalogRow[]> {
  const rows = await tx
    .select({
      id: catalogItems.id,
      code: catalogItems.code,
      name: catalogItems.name,
      kind: catalogItems.kind,
      active: catalogItems.active,
      walkinPrice: catalogItems.walkinPrice,
      testIds: sql<string[]>`array(
        select test_id from item_tests where item_id = catalog_items.id order by position)`,
      clientPrice: sql<Paise | null>`(
        select price from rate_entries where item_id = catalog_items.id
        and rate_list_id = (select rate_list_id from clients where clients.id = ${clientId}))`,
    })
    .from(catalogItems)
    .where(which)
    .orderBy(catalogItems.name);
  return rows.map(({ clientPrice, ...item }) => ({
    ...item,
    price: clientPrice ?? item.walkinPrice,
    walkinFallback: clientId !== null && clientPrice === null,
  }));
}

/** The items in the order given: as they are in `saved`, or else at today's rates. */
export async function chosenLines(
  tx: Tx,
  { itemIds, clientId }: { itemIds: string[]; clientId: string | null },
  saved: readonly BillLine[] = [],
): Promise<BillLine[]> {
  const items = await pricedItems(tx, clientId, isAnyOf(catalogItems.id, itemIds));
  return itemIds.map((itemId, index) => {
    const kept = saved.find((line) => line.itemId === itemId);
    if (kept) return kept;
    const field = `itemIds.${index}`;
    const item = items.find(({ id }) => id === itemId);
    if (!item) throw apiError('not_found', 'No such test, panel or package.', field);
    if (!item.active) {
      const message = `${item.name} is no longer offered. Remove it from the bill.`;
      throw refusalError({ code: 'item_withdrawn', message, field });
    }
    return lineOfItem(item);
  });
}

/** What a branch's latest 200 bills suggest for the next one. */
async function habitsOf(
  tx: Tx,
  branchId: string,
): Promise<{ oftenBilledIds: string[]; recentReferrers: string[] }[]> {
  return tx.execute(sql`
    with latest as (
      select id, referrer, created_at from bills where branch_id = ${branchId}
      order by day desc, id desc limit 200)
    select
      array(
        select item_id from bill_lines where bill_id = any(array(select id from latest))
        group by item_id order by count(*) desc, item_id limit 8) as "oftenBilledIds",
      array(
        select referrer from latest where referrer <> ${DEFAULT_REFERRER}
        group by referrer order by max(created_at) desc, referrer limit 12) as "recentReferrers"`);
}

export const rateHandlers = {
  listClients: async ({ tx }) => ({
    items: await tx.select().from(clients).where(eq(clients.active, true)).orderBy(clients.name),
    nextCursor: null,
  }),

  async getCatalog(ctx, { query: { clientId, branchId } }) {
    const { tx } = ctx;
    if (branchId) ctx.requireBranch(branchId);
    if (clientId) found(await tx.select().from(clients).where(eq(clients.id, clientId)), 'client');
    const [items, [habits]] = await Promise.all([
      pricedItems(tx, clientId ?? null, eq(catalogItems.active, true)),
      branchId ? habitsOf(tx, branchId) : [],
    ]);
    const offered = new Set(items.map(({ id }) => id));
    return {
      items,
      nextCursor: null,
      oftenBilledIds: habits?.oftenBilledIds.filter((id) => offered.has(id)) ?? [],
      recentReferrers: habits?.recentReferrers ?? [],
    };
  },
} satisfies Partial<Handlers>;
