import { useDeferredValue, useMemo, useState } from 'react'
import { createDoctorSearch, EMPTY_DOCTOR_FILTERS, filterDoctors, useDoctors } from '@/entities/doctor'
import { useCurrentPosition } from '@/shared/location'
import { sortDoctors, type SortOrder } from './sortDoctors'

export function useDoctorList() {
  const [searchText, setSearchText] = useState('')
  const [filters, setFilters] = useState(EMPTY_DOCTOR_FILTERS)
  const [sortOrder, setSortOrder] = useState<SortOrder>('name')
  const [showsInactive, setShowsInactive] = useState(false)
  const query = useDoctors({ active: !showsInactive })
  const currentPosition = useCurrentPosition({ isEnabled: sortOrder === 'distance' })
  const position = sortOrder === 'distance' ? currentPosition.position : null

  const deferredSearchText = useDeferredValue(searchText)
  const searchDoctors = useMemo(() => createDoctorSearch(query.data ?? []), [query.data])
  const visibleDoctors = useMemo(
    () => sortDoctors(filterDoctors(searchDoctors(deferredSearchText), filters), sortOrder, position),
    [searchDoctors, deferredSearchText, filters, sortOrder, position],
  )

  function clearCriteria() {
    setSearchText('')
    setFilters(EMPTY_DOCTOR_FILTERS)
  }

  return {
    query,
    visibleDoctors,
    position,
    currentPosition,
    searchText,
    setSearchText,
    filters,
    setFilters,
    sortOrder,
    setSortOrder,
    showsInactive,
    setShowsInactive,
    clearCriteria,
  }
}

export type DoctorListState = ReturnType<typeof useDoctorList>
