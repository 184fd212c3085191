import { useDeferredValue, useMemo, useState } from 'react'
import { createDoctorSearch, EMPTY_DOCTOR_FILTERS, useDoctors } from '@/entities/doctor'
import { useToday } from '@/shared/lib'
import { useFocusedQuery } from '@/shared/navigation'
import { readDoctorMetrics } from '../api/readDoctorMetrics'
import { selectRows, type TargetingCriteria } from './selectRows'

const EMPTY_CRITERIA: TargetingCriteria = {
  filters: EMPTY_DOCTOR_FILTERS,
  ownerIds: [],
  isBelowTarget: false,
  sortOrder: 'name',
}

export function useTargetingList(initialOwnerId?: string) {
  const today = useToday()
  const [searchText, setSearchText] = useState('')
  const [criteria, setCriteria] = useState({
    ...EMPTY_CRITERIA,
    ownerIds: initialOwnerId ? [initialOwnerId] : [],
  })
  // The queries are separate, so that an edit of doctors does not aggregate the calls again.
  const doctorsQuery = useDoctors()
  const metricsQuery = useFocusedQuery(['doctorMetrics', today], executor =>
    readDoctorMetrics(executor, today),
  )
  const deferredSearchText = useDeferredValue(searchText)
  const searchDoctors = useMemo(() => createDoctorSearch(doctorsQuery.data ?? []), [doctorsQuery.data])
  const rows = useMemo(
    () => selectRows(searchDoctors(deferredSearchText), metricsQuery.data, criteria),
    [searchDoctors, deferredSearchText, metricsQuery.data, criteria],
  )
  return {
    doctorsQuery,
    metricsQuery,
    rows,
    searchText,
    setSearchText,
    criteria,
    updateCriteria: (changes: Partial<TargetingCriteria>) => setCriteria({ ...criteria, ...changes }),
    clearCriteria() {
      setSearchText('')
      setCriteria(EMPTY_CRITERIA)
    },
  }
}

export type TargetingListState = ReturnType<typeof useTargetingList>
