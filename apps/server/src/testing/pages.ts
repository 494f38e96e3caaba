/** Follows a list's cursors to its end. */
export async function readAllPages<Item>(
  readPage: (cursor?: string) => Promise<{ items: Item[]; nextCursor: string | null }>,
): Promise<Item[]> {
  let page = await readPage();
  const items = [...page.items];
  while (page.nextCursor !== null) {
    page = await readPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}
