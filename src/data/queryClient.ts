import { notifyManager, QueryClient } from '@tanstack/react-query';

// A tap's result is drawn in the same frame, not after a timer.
notifyManager.setScheduler(callback => void Promise.resolve().then(callback));

export const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } });

/** For what is read from SQLite at start-up and then kept in step by each write. */
export const STORED = { staleTime: Infinity, gcTime: Infinity, structuralSharing: false } as const;
