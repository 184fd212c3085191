import {
  keepPreviousData,
  useMutation,
  useQuery,
  type Query,
  type QueryClient,
  type QueryKey,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { createContext, use } from 'react'
import { AppError } from '@/shared/lib'
import type { Database, Executor } from './Database'
import { findReferencedTables } from './tableNames'

export const DatabaseContext = createContext<Database | null>(null)

const readTablesByQuery = new WeakMap<object, Set<string>>()

export function useDatabase(): Database {
  const database = use(DatabaseContext)
  if (!database) {
    throw new Error('useDatabase was called outside DatabaseContext')
  }
  return database
}

/**
 * Runs `read`, and again after each commit that changes a table named in its SQL.
 * `queryKey` must contain every variable that `read` uses. An undefined result becomes null.
 */
export function useDatabaseQuery<Result>(
  queryKey: QueryKey,
  read: (executor: Executor) => PromiseLike<Result>,
  options: { enabled?: boolean; keepsPreviousData?: boolean } = {},
): UseQueryResult<undefined extends Result ? NonNullable<Result> | null : Result> {
  const database = useDatabase()
  return useQuery({
    queryKey,
    queryFn: async ({ client }) => {
      const readTables = new Set<string>()
      readTablesByQuery.set(client.getQueryCache().find({ queryKey })!, readTables)
      const reader = database.createReader(sql =>
        findReferencedTables(sql).forEach(name => readTables.add(name)),
      )
      return ((await read(reader)) ?? null) as undefined extends Result ? NonNullable<Result> | null : Result
    },
    enabled: options.enabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    staleTime: Infinity,
  })
}

/** Runs `write` as one transaction. A database failure surfaces as the error code `write_failed`. */
export function useDatabaseMutation<Variables = void, Result = unknown>(
  write: (executor: Executor, variables: Variables) => PromiseLike<Result>,
  options?: Omit<UseMutationOptions<Result, Error, Variables>, 'mutationFn'>,
): UseMutationResult<Result, Error, Variables> {
  const database = useDatabase()
  return useMutation({
    ...options,
    mutationFn: async variables => {
      try {
        return await database.runTransaction(executor => write(executor, variables))
      } catch (cause) {
        throw cause instanceof AppError
          ? cause
          : new AppError('write_failed', 'The transaction failed', { cause })
      }
    },
  })
}

export async function invalidateTableQueries(
  client: QueryClient,
  changedTables: ReadonlySet<string>,
): Promise<void> {
  const predicate = (query: Query) => [...changedTables].some(name => readTablesByQuery.get(query)?.has(name))
  // invalidateQueries does not restart a first fetch, which may have read the rows before the commit.
  await client.cancelQueries({ predicate })
  await client.invalidateQueries({ predicate })
}
