import { createContext, use, useCallback } from 'react';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { queryClient } from './queryClient';

/** Decides when a part of the app hears of a change, so that a covered screen can wait until a tap has been answered. */
export const Pace = createContext<(notify: () => void) => void>(notify => notify());

/** Selects from a query that start-up has read. It renders again only when the selected value changes identity. */
export function useStored<Data, T>(key: string, read: () => Data, select: (data: Data) => T): T {
  const pace = use(Pace);
  const subscribe = useCallback(
    (notify: () => void) =>
      queryClient.getQueryCache().subscribe(({ query }) => query.queryKey[0] === key && pace(notify)),
    [key, pace],
  );
  return useSyncExternalStoreWithSelector(subscribe, read, null, select);
}
