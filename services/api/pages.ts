import type { Page } from "@shelftrail/domain/api/fields";

/** The items of every page of a list. */
export async function allItems<Item>(
  pageAt: (cursor?: string) => Promise<Page<Item>>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await pageAt(cursor);
  return nextCursor ? [...items, ...(await allItems(pageAt, nextCursor))] : items;
}
