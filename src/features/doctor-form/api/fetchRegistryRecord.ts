import type { AxiosInstance } from 'axios'
import type { ApiSchemas } from '@/shared/api'

const LOOKUP_TIMEOUT_MS = 8000

export type RegistryRecord = ApiSchemas['RegistryRecord']

export async function fetchRegistryRecord(http: AxiosInstance, registryId: string): Promise<RegistryRecord> {
  const { data } = await http.get<RegistryRecord>(`/registry/${encodeURIComponent(registryId)}`, {
    timeout: LOOKUP_TIMEOUT_MS,
  })
  return data
}
