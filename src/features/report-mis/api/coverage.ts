import { and, count, inArray, notInArray, sql } from 'drizzle-orm'
import { isActiveDoctor } from '@/entities/call-plan'
import { isCallInScope } from '@/entities/report'
import { calls, DOCTOR_CLASSES, doctors, type DoctorClass, type Executor } from '@/shared/database'
import { getToday, sortByName } from '@/shared/lib'
import type { ReportScope } from '@/shared/navigation'

export interface ClassCoverage {
  doctorClass: DoctorClass
  calledCount: number
  doctorCount: number
}

export interface CoverageFilter {
  scope: ReportScope
  doctorClass?: DoctorClass
}

// With one max() in a select list, SQLite reads the other columns from the row that has the maximum.
const lastCallColumns = {
  lastCheckInAt: sql<string>`max(calls.check_in_at)`.as('last_check_in_at'),
  class: calls.doctorClass,
}

function isUncalledDoctor(executor: Executor, scope: ReportScope) {
  const calledIds = executor.select({ id: calls.doctorId }).from(calls).where(isCallInScope(scope))
  return and(inArray(doctors.ownerId, scope.repIds), isActiveDoctor, notInArray(doctors.id, calledIds))
}

export async function readCoverage(executor: Executor, scope: ReportScope): Promise<ClassCoverage[]> {
  const called = executor
    .select(lastCallColumns)
    .from(calls)
    .where(isCallInScope(scope))
    .groupBy(calls.doctorId)
    .as('called')
  const calledRows = await executor
    .select({ class: called.class, doctorCount: count() })
    .from(called)
    .groupBy(called.class)
  const uncalledRows = await executor
    .select({ class: doctors.class, doctorCount: count() })
    .from(doctors)
    .where(isUncalledDoctor(executor, scope))
    .groupBy(doctors.class)
  return DOCTOR_CLASSES.map(doctorClass => {
    const calledCount = calledRows.find(row => row.class === doctorClass)?.doctorCount ?? 0
    const uncalledCount = uncalledRows.find(row => row.class === doctorClass)?.doctorCount ?? 0
    return { doctorClass, calledCount, doctorCount: calledCount + uncalledCount }
  })
}

function filterByClass<Row extends { class: DoctorClass }>(rows: Row[], doctorClass?: DoctorClass): Row[] {
  return doctorClass ? rows.filter(row => row.class === doctorClass) : rows
}

export async function listCalledDoctors(executor: Executor, { scope, doctorClass }: CoverageFilter) {
  const rows = await executor
    .select({
      ...lastCallColumns,
      id: calls.doctorId,
      name: calls.doctorName,
      specialty: calls.doctorSpecialty,
      lastCallDate: calls.callDate,
      callCount: count(),
    })
    .from(calls)
    .where(isCallInScope(scope))
    .groupBy(calls.doctorId)
  return sortByName(filterByClass(rows, doctorClass))
}

export async function listUncalledDoctors(executor: Executor, { scope, doctorClass }: CoverageFilter) {
  const { id, name, specialty, clinic, ownerId, territoryId } = doctors
  const ownerName = sql<string | null>`(select users.name from users where users.id = doctors.owner_id)`
  const nextPlanDate = sql<string | null>`(
    select min(date) from call_plans
    where doctor_id = doctors.id and date >= ${getToday()} and status = 'planned' and call_plans.deleted_at is null
  )`
  const rows = await executor
    .select({
      id,
      name,
      class: doctors.class,
      specialty,
      clinic,
      ownerId,
      ownerName,
      territoryId,
      nextPlanDate,
    })
    .from(doctors)
    .where(isUncalledDoctor(executor, scope))
  return sortByName(filterByClass(rows, doctorClass))
}

export type UncalledDoctor = Awaited<ReturnType<typeof listUncalledDoctors>>[number]
