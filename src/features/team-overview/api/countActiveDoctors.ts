import { and, eq } from 'drizzle-orm'
import { isActiveDoctor } from '@/entities/call-plan'
import { doctors, type Executor } from '@/shared/database'

export function countActiveDoctors(executor: Executor, ownerId: string): PromiseLike<number> {
  return executor.$count(doctors, and(eq(doctors.ownerId, ownerId), isActiveDoctor))
}
