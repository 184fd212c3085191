import { and, eq } from 'drizzle-orm'
import { catalogEntries, useDatabaseQuery, type CatalogEntry } from '@/shared/database'
import { sortByName } from '@/shared/lib'

/** Returns the entries of `kind` that are not retired. */
export function useCatalog(kind: CatalogEntry['kind']) {
  return useDatabaseQuery(['catalog', kind], async executor =>
    sortByName(
      await executor
        .select()
        .from(catalogEntries)
        .where(and(eq(catalogEntries.kind, kind), eq(catalogEntries.isRetired, false))),
    ),
  )
}
