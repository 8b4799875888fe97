import { queryOptions } from '@tanstack/react-query';
import { database, type Statement } from './database/database';
import { queryClient, STORED } from './queryClient';
import { useStored } from './useStored';

/** Small JSON values kept beside the library. Only `account` outlives "Delete all data". */
export const SCOPES = ['settings', 'draft', 'weather', 'account'] as const;
export type Scope = (typeof SCOPES)[number];
type Documents = ReadonlyMap<string, unknown>;

const pathOf = (scope: string, key: string) => `${scope}/${key}`;

export const documentsQuery = queryOptions({
  queryKey: ['documents'],
  queryFn: async (): Promise<Documents> => {
    const rows = await database().run<Record<'scope' | 'key' | 'value', string>>('SELECT * FROM documents');
    const documents = new Map<string, unknown>();
    for (const row of rows) {
      try {
        documents.set(pathOf(row.scope, row.key), JSON.parse(row.value));
      } catch {
        // The app can do without any one of them.
      }
    }
    return documents;
  },
  ...STORED,
});

const NONE: Documents = new Map();
const current = (): Documents => queryClient.getQueryData(documentsQuery.queryKey) ?? NONE;

/** Only for a value that the caller stores itself, with `storing`. */
export function showDocument(scope: Scope, key: string, value: unknown): void {
  const path = pathOf(scope, key);
  const next = new Map(current());
  if (value === null) next.delete(path);
  else next.set(path, value);
  queryClient.setQueryData(documentsQuery.queryKey, next);
}

export function readDocument<T>(scope: Scope, key: string): T | null {
  return (current().get(pathOf(scope, key)) ?? null) as T | null;
}

export function listDocuments(scope: Scope): [key: string, value: unknown][] {
  const prefix = pathOf(scope, '');
  return [...current()]
    .filter(([path]) => path.startsWith(prefix))
    .map(([path, value]) => [path.slice(prefix.length), value]);
}

export function useDocument<T>(scope: Scope, key: string): T | null {
  return useFromDocuments(() => readDocument<T>(scope, key));
}

/** Works a value out from any documents, again whenever one changes. */
export const useFromDocuments = <T>(read: () => T): T => useStored('documents', current, read);

export const storing = (scope: Scope, key: string, value: unknown): Statement =>
  value === null
    ? ['DELETE FROM documents WHERE scope = ? AND key = ?', scope, key]
    : ['REPLACE INTO documents VALUES (?, ?, ?)', scope, key, JSON.stringify(value)];

/** Null removes the document. The value shows at once and stays until the app closes; the result says if it was stored. */
export async function writeDocument(scope: Scope, key: string, value: unknown): Promise<boolean> {
  if (value === null && readDocument(scope, key) === null) return true;
  showDocument(scope, key, value);
  try {
    await database().run(...storing(scope, key, value));
    return true;
  } catch {
    return false;
  }
}
