import type { Collateral, Doctor } from '@/shared/database'
import { normalizeText } from '@/shared/lib'

type MatchableCollateral = Pick<Collateral, 'products' | 'tags' | 'specialties' | 'priority'> & {
  slideTopics: string[]
}
type DoctorProfile = Pick<Doctor, 'interests' | 'specialty'>

export type SuggestedCollateral<Item> = Item & { reasons: string[] }

/** Returns the `names` that are also in `candidates`, ignoring case and accents. */
export function intersectNames(names: string[], candidates: string[]): string[] {
  const normalizedCandidates = new Set(candidates.map(normalizeText))
  return names.filter(name => normalizedCandidates.has(normalizeText(name)))
}

/** Returns the doctor's interests that `item` covers, then the specialty if `item` lists it. */
export function getMatchReasons(item: MatchableCollateral, doctor: DoctorProfile): string[] {
  return [
    ...intersectNames(doctor.interests, [...item.products, ...item.tags, ...item.slideTopics]),
    ...intersectNames([doctor.specialty], item.specialties),
  ]
}

/** Returns the `items` that match `doctor`, by match count and then by priority, both descending. */
export function suggestCollateral<Item extends MatchableCollateral>(
  items: Item[],
  doctor: DoctorProfile,
): SuggestedCollateral<Item>[] {
  return items
    .map(item => ({ ...item, reasons: getMatchReasons(item, doctor) }))
    .filter(item => item.reasons.length > 0)
    .sort((left, right) => right.reasons.length - left.reasons.length || right.priority - left.priority)
}
