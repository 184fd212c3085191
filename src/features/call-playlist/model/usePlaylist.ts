import { useDatabaseQuery, type Call } from '@/shared/database'
import { loadPlaylist, type PlaylistEntry } from '../api/loadPlaylist'

export function usePlaylist(call: Pick<Call, 'id' | 'doctorId'>) {
  return useDatabaseQuery(['playlist', call.id, call.doctorId], executor => loadPlaylist(executor, call))
}

/** Returns the first entry that was not presented yet, or the first entry if all were. */
export function findNextEntry(entries: PlaylistEntry[]): PlaylistEntry | undefined {
  return entries.find(entry => entry.shownSeconds === null) ?? entries[0]
}
