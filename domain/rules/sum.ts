export const sumOf = <Item>(items: readonly Item[], value: (item: Item, index: number) => number) =>
  items.reduce((sum, item, index) => sum + value(item, index), 0);
