/** The results of `work` in order. While one is being used, the next `ahead` are already under way. */
export async function* workAhead<Item, Result>(
  items: AsyncIterable<Item> | Iterable<Item>,
  ahead: number,
  work: (item: Item) => Promise<Result>,
) {
  const running: Promise<Result>[] = [];
  for await (const item of items) {
    const result = work(item);
    // Its failure is thrown when its turn comes, and must not count as unhandled until then.
    result.catch(() => {});
    running.push(result);
    if (running.length > ahead) yield* running.splice(0, 1);
  }
  yield* running;
}
