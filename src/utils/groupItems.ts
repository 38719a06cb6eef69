export interface ItemGroup<Item> {
  title: string;
  items: readonly Item[];
}

/** Groups items by title, keeping the order in which titles and items first appear. */
export function groupItems<Item>(
  items: readonly Item[],
  getTitle: (item: Item) => string,
): ItemGroup<Item>[] {
  const groupsByTitle = new Map<string, { title: string; items: Item[] }>();
  for (const item of items) {
    const title = getTitle(item);
    const group = groupsByTitle.get(title) ?? { title, items: [] };
    group.items.push(item);
    groupsByTitle.set(title, group);
  }
  return [...groupsByTitle.values()];
}
