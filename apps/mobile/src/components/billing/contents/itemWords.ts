import type { PricedItem } from '@pathlab/contract';
import type { BillLine, ItemKind } from '@pathlab/domain';
import { countOf, joinParts } from '@/lib/wording';

export const ITEM_SEARCH = 'Search tests, panels, packages';

export const KIND_LABELS: Record<ItemKind, string> = {
  test: 'Test',
  panel: 'Panel',
  package: 'Package',
};

/** "Package · 4 tests · Walk-in price". Empty for a single test at its own rate. */
export const describeItem = (item: Pick<BillLine, 'kind' | 'testIds' | 'walkinFallback'>): string =>
  joinParts(
    item.kind !== 'test' && `${KIND_LABELS[item.kind]} · ${countOf(item.testIds.length, 'test')}`,
    item.walkinFallback && 'Walk-in price',
  );

export const describeCover = (by: BillLine): string => `Already in the ${by.kind}: ${by.name}`;

/** Items whose name or code holds every word typed. A code or a name's start ranks first. */
export function findItems(items: readonly PricedItem[], search: string): PricedItem[] {
  const typed = search.trim().toLowerCase();
  const words = typed.split(/\s+/);
  const rank = ({ code, name }: PricedItem): number => {
    if (code.toLowerCase() === typed) return 0;
    return [code, name].some((text) => text.toLowerCase().startsWith(typed)) ? 1 : 2;
  };
  return items
    .filter(({ code, name }) =>
      words.every((word) => `${code} ${name}`.toLowerCase().includes(word)),
    )
    .sort((a, b) => rank(a) - rank(b));
}
