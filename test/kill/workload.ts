import { database } from '../../src/data/database/database';
import { currentLibrary } from '../../src/data/library';
import { openData } from '../../src/data/openData';
import { sweepPhotos } from '../../src/data/photos/sweepPhotos';
import { queryClient } from '../../src/data/queryClient';
import { filesAmiss, randomUser } from '../safety/randomUser';

/** The same text for the same records, whatever the order of their keys. */
function stateOf(library) {
  const sorted = entries => Object.fromEntries([...entries].sort(([a], [b]) => (a < b ? -1 : 1)));
  return JSON.stringify(library, (_, value) =>
    value instanceof Map ? sorted(value) : value?.constructor === Object ? sorted(Object.entries(value)) : value,
  );
}

/** Says what the last kill left, then makes changes until it is killed itself. `tell` must deliver before it returns. */
export async function work(seed, foundJournal, tell) {
  try {
    await openData();
    await sweepPhotos();
    const faults = [
      ...(await filesAmiss(currentLibrary())),
      ...(await database().run('PRAGMA foreign_key_check')),
      ...(await database().run('PRAGMA integrity_check')).filter(row => row.integrity_check !== 'ok'),
    ];
    tell({ opened: stateOf(currentLibrary()), faults, foundJournal });

    // With no cache, a transaction reaches the file bit by bit, so far more kills leave half of one there.
    await database().run('PRAGMA cache_size = 1');
    let shown = currentLibrary();
    queryClient.getQueryCache().subscribe(() => {
      if (shown !== currentLibrary()) tell({ begun: stateOf((shown = currentLibrary())) });
    });
    for (const user = randomUser(seed); ;) {
      await user.act();
      tell({ acknowledged: stateOf(currentLibrary()) });
    }
  } catch (error) {
    tell({ faults: [error.stack] });
  }
}
