import { catalogEntries, useDatabaseQuery } from '@/shared/database'
import { sortByName } from '@/shared/lib'

/** Returns the entries of every kind by name, with the retired ones last. */
export function useCatalogEntries() {
  return useDatabaseQuery(['catalogEntries'], async executor => {
    const entries = sortByName(await executor.select().from(catalogEntries))
    return [...entries.filter(entry => !entry.isRetired), ...entries.filter(entry => entry.isRetired)]
  })
}
