// An import edits a copy of the lab's masters in memory. Only the difference is then saved.
import { matchKey, type ItemKind, type Paise, type TestDefinition } from '@pathlab/domain';
import { eq } from 'drizzle-orm';
import type { Tx } from '../db/database';
import {
  catalogItems,
  clients,
  itemTests,
  motherLabPrices,
  rateEntries,
  rateLists,
  suppliers,
} from '../db/schema';
import { loadTestDefinitions } from '../results/testDefinitions';

export interface Item {
  id: string;
  code: string;
  name: string;
  kind: ItemKind;
  price: Paise;
  active: boolean;
  testIds: string[];
  /** Only a test has one. */
  definition?: TestDefinition;
}

/** A rate list, or what a mother lab charges. */
export interface PriceList {
  id: string;
  name: string;
  /** By item id. */
  prices: Map<string, Paise>;
}

export interface Client {
  id: string;
  code: string;
  name: string;
  rateListId: string;
  active: boolean;
}

/** Each map is keyed by the `matchKey` of a code or name. */
export interface Catalog {
  items: Map<string, Item>;
  clients: Map<string, Client>;
  rateLists: Map<string, PriceList>;
  /** A list, because two may have the same name. */
  motherLabs: PriceList[];
}

export const byId = <Row extends { id: string }>(rows: Iterable<Row>): Map<string, Row> =>
  new Map([...rows].map((row) => [row.id, row]));

function withPrices(
  lists: { id: string; name: string }[],
  entries: { listId: string; itemId: string; price: Paise }[],
): PriceList[] {
  const filled = byId(lists.map(({ id, name }): PriceList => ({ id, name, prices: new Map() })));
  for (const { listId, itemId, price } of entries) filled.get(listId)?.prices.set(itemId, price);
  return [...filled.values()];
}

async function loadItems(tx: Tx): Promise<Item[]> {
  const [rows, members, definitions] = await Promise.all([
    tx.select().from(catalogItems).orderBy(catalogItems.code),
    tx.select().from(itemTests).orderBy(itemTests.position),
    loadTestDefinitions(tx),
  ]);
  const items = byId<Item>(
    rows.map(({ id, code, name, kind, walkinPrice: price, active }) => {
      return { id, code, name, kind, price, active, testIds: [], definition: definitions.get(id) };
    }),
  );
  for (const { itemId, testId } of members) items.get(itemId)?.testIds.push(testId);
  return [...items.values()];
}

export async function loadCatalog(tx: Tx): Promise<Catalog> {
  const [items, clientRows, lists, rates, motherLabs, charges] = await Promise.all([
    loadItems(tx),
    tx.select().from(clients).orderBy(clients.code),
    tx.select().from(rateLists).orderBy(rateLists.name),
    tx
      .select({
        listId: rateEntries.rateListId,
        itemId: rateEntries.itemId,
        price: rateEntries.price,
      })
      .from(rateEntries),
    tx.select().from(suppliers).where(eq(suppliers.kind, 'motherLab')).orderBy(suppliers.name),
    tx
      .select({
        listId: motherLabPrices.supplierId,
        itemId: motherLabPrices.testId,
        price: motherLabPrices.price,
      })
      .from(motherLabPrices),
  ]);
  return {
    items: new Map(items.map((item) => [matchKey(item.code), item])),
    clients: new Map(clientRows.map((client) => [matchKey(client.code), client])),
    rateLists: new Map(withPrices(lists, rates).map((list) => [matchKey(list.name), list])),
    motherLabs: withPrices(motherLabs, charges),
  };
}
