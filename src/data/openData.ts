import { openDatabase } from './database/database';
import { documentsQuery } from './documents';
import { libraryQuery, whenWritten } from './library';
import { queryClient } from './queryClient';

/** Opens the database and reads it, after which every data hook answers at once. */
export async function openData(name = 'planner.sqlite'): Promise<void> {
  await whenWritten();
  await openDatabase(name);
  await Promise.all([
    queryClient.fetchQuery({ ...libraryQuery, staleTime: 0 }),
    queryClient.fetchQuery({ ...documentsQuery, staleTime: 0 }),
  ]);
}
