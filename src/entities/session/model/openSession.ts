import { eq, getTableName } from 'drizzle-orm'
import { createStore } from 'zustand'
import { createApiClient, type SessionEndReason } from '@/shared/api'
import { users } from '@/shared/database'
import type { DeviceServices } from '@/shared/services'
import type { Credentials } from '../api/credentials'
import { getContentDirectory, openUserDatabase } from '../api/userData'
import type { Session } from './Session'

export interface ClosableSession extends Session {
  close(): Promise<void>
}

interface SessionOptions {
  credentials: Credentials
  /** The profile from a sign-in. Without it, the database must already hold the user. */
  profile?: typeof users.$inferInsert
  onSessionEnd(reason: SessionEndReason): void
}

export async function openSession(
  services: DeviceServices,
  { credentials, profile, onSessionEnd }: SessionOptions,
): Promise<ClosableSession> {
  const { userId, accessToken, refreshToken } = credentials
  const database = await openUserDatabase(services, userId)
  const findUser = () => database.reader.select().from(users).where(eq(users.id, userId)).get()
  const controller = new AbortController()
  const { signal } = controller

  try {
    if (profile) {
      await database.runTransaction(executor =>
        executor.insert(users).values(profile).onConflictDoUpdate({ target: users.id, set: profile }),
      )
    }
    const user = await findUser()
    if (!user) {
      throw new Error(`users has no row with id ${userId}`)
    }
    const userStore = createStore(() => user)
    const unsubscribe = database.addChangeListener(async changedTables => {
      if (changedTables.has(getTableName(users))) {
        userStore.setState((await findUser()) ?? userStore.getState())
      }
    })
    return {
      userId,
      userStore,
      database,
      api: createApiClient({
        apiUrl: services.config.apiUrl,
        accessToken,
        refreshToken,
        signal,
        onSessionEnd,
      }),
      contentDirectory: getContentDirectory(userId),
      signal,
      close() {
        unsubscribe()
        controller.abort()
        return database.close()
      },
    }
  } catch (error) {
    await database.close()
    throw error
  }
}
