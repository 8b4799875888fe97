import { noteDamage, useDamage } from './database/damage';
import { openDatabase } from './database/database';
import { documentsQuery } from './documents';
import { libraryQuery, whenWritten } from './library';
import { queryClient } from './queryClient';

/** Opens the database and reads it, after which every data hook answers at once. */
export async function openData(): Promise<void> {
  await whenWritten();
  useDamage.setState({}, true);
  try {
    await openDatabase();
    // Either is worth having when the other is damaged.
    const reads = await Promise.allSettled([
      queryClient.fetchQuery({ ...libraryQuery, staleTime: 0 }),
      queryClient.fetchQuery({ ...documentsQuery, staleTime: 0 }),
    ]);
    for (const read of reads) if (read.status === 'rejected') throw read.reason;
  } catch (error) {
    noteDamage(error, 'opening');
    throw error;
  }
}
