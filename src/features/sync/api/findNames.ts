import { matchIds } from '@/entities/sync-record'
import { chemists, doctors, territories, users, type Executor } from '@/shared/database'

/** Returns the names of the users, territories, doctors and chemists among `ids`. */
export async function findNames(executor: Executor, ids: string[]): Promise<Record<string, string>> {
  const lists = await Promise.all(
    [users, territories, doctors, chemists].map(table =>
      executor.select({ id: table.id, name: table.name }).from(table).where(matchIds(table.id, ids)),
    ),
  )
  return Object.fromEntries(lists.flat().map(({ id, name }) => [id, name]))
}
