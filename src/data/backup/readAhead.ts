const AT_ONCE = 16;

/** Hands over each item with what was read for it, in order. Reading a few ahead hides the wait for each file. */
export async function readAhead<Item, Read>(
  items: readonly Item[],
  read: (item: Item) => Promise<Read>,
  take: (item: Item, read: Read, index: number) => Promise<void> | void,
): Promise<void> {
  const reads: Promise<[PromiseSettledResult<Read>]>[] = [];
  try {
    for (const [index, item] of items.entries()) {
      for (const next of items.slice(index + reads.length, index + AT_ONCE))
        reads.push(Promise.allSettled([read(next)]));
      const [result] = await reads.shift()!;
      if (result.status === 'rejected') throw result.reason;
      await take(item, result.value, index);
    }
  } finally {
    // Every read has ended before a failure is passed on, so that cleaning up misses nothing.
    await Promise.all(reads);
  }
}
