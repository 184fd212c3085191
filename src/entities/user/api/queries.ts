import { inArray, isNull, sql } from 'drizzle-orm'
import { territories, users, type Executor, type Territory, type User } from '@/shared/database'
import { sortByName } from '@/shared/lib'

export async function listUsers(executor: Executor): Promise<User[]> {
  return sortByName(await executor.select().from(users))
}

/** Returns everyone below `managerId`, at any depth, including disabled users. */
export async function listTeamMembers(executor: Executor, managerId: string): Promise<User[]> {
  const memberIds = sql`(
    with recursive members(id) as (
      select id from users where manager_id = ${managerId}
      union
      select users.id from users join members on users.manager_id = members.id
    )
    select id from members
  )`
  return sortByName(await executor.select().from(users).where(inArray(users.id, memberIds)))
}

export async function listTerritories(executor: Executor): Promise<Territory[]> {
  return sortByName(await executor.select().from(territories).where(isNull(territories.deletedAt)))
}
