import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'
import { useApi, type ApiSchemas } from '@/shared/api'
import type { Doctor } from '@/shared/database'
import { AppError } from '@/shared/lib'
import { useIsOnline } from '@/shared/services'

const AUDIT_LOG_URL = '/audit/events'
const EXPORT_PAGE_SIZE = 1000
const MAX_EXPORT_EVENT_COUNT = 20_000

type AuditPage = ApiSchemas['AuditPage']
export type AuditEvent = AuditPage['events'][number] & Pick<AuditPage, 'names'>
type AuditedType = AuditEvent['recordType']
export type AuditEventsQuery = ReturnType<typeof useAuditEvents>

export interface AuditLogFilter {
  recordType?: AuditedType
  since?: string
  search?: string
}

const getPageEvents = ({ events, names }: AuditPage): AuditEvent[] =>
  events.map(event => ({ ...event, names }))

/** Loads the events again when `versionKey` changes. */
function useAuditEvents(url: string, filter: AuditLogFilter, versionKey?: string) {
  const { http } = useApi()
  const isOnline = useIsOnline()
  return useInfiniteQuery({
    queryKey: ['auditEvents', url, filter, versionKey],
    queryFn: async ({ pageParam: cursor }) =>
      (await http.get<AuditPage>(url, { params: { ...filter, cursor } })).data,
    initialPageParam: null as number | null,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => ({ events: pages.flatMap(getPageEvents), totalCount: pages[0]!.totalCount! }),
    enabled: isOnline,
    placeholderData: isOnline ? keepPreviousData : undefined,
  })
}

export function useAuditLog(filter: AuditLogFilter): AuditEventsQuery {
  return useAuditEvents(AUDIT_LOG_URL, filter)
}

export function useDoctorAuditEvents({ id, updatedAt, syncState }: Doctor): AuditEventsQuery {
  return useAuditEvents(`/audit/doctors/${id}`, {}, `${updatedAt} ${syncState}`)
}

/** Fetches every page that matches `filter`. */
export async function fetchAuditLog(http: AxiosInstance, filter: AuditLogFilter): Promise<AuditEvent[]> {
  const pages: AuditPage[] = []
  do {
    const params = { ...filter, limit: EXPORT_PAGE_SIZE, cursor: pages.at(-1)?.nextCursor }
    const { data: page } = await http.get<AuditPage>(AUDIT_LOG_URL, { params })
    if (page.totalCount !== null && page.totalCount > MAX_EXPORT_EVENT_COUNT) {
      throw new AppError(
        'audit_export_too_large',
        `totalCount is ${page.totalCount}; the maximum is ${MAX_EXPORT_EVENT_COUNT}`,
      )
    }
    pages.push(page)
  } while (pages.at(-1)!.nextCursor !== null)
  return pages.flatMap(getPageEvents)
}
