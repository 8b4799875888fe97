const AT_ONCE = 8;

/** Hands over each item with what was read for it, in order. Reading a few at once hides the wait for each file. */
export async function readAhead<Item, Read>(
  items: readonly Item[],
  read: (item: Item) => Promise<Read>,
  take: (item: Item, read: Read, index: number) => Promise<void> | void,
): Promise<void> {
  for (let start = 0; start < items.length; start += AT_ONCE) {
    const batch = items.slice(start, start + AT_ONCE);
    // Every read has ended before a failure is passed on, so that cleaning up misses nothing.
    const results = await Promise.allSettled(batch.map(item => read(item)));
    for (const [index, result] of results.entries()) {
      if (result.status === 'rejected') throw result.reason;
      await take(batch[index] as Item, result.value, start + index);
    }
  }
}
