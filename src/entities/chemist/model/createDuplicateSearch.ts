import type { Chemist } from '@/shared/database'
import { groupBy, splitWords } from '@/shared/lib'

type Identity = Pick<Chemist, 'name' | 'address'>

const getTextKey = (text: string) => splitWords(text).join(' ')

/** A missing address matches every address. */
function haveMatchingAddresses(left: Identity, right: Identity): boolean {
  const leftKey = getTextKey(left.address)
  const rightKey = getTextKey(right.address)
  return leftKey === '' || rightKey === '' || leftKey === rightKey
}

/**
 * Indexes `chemists` by name once. The result returns the first one with the candidate's name and a matching
 * address, so the branches of a chain are not duplicates.
 */
export function createDuplicateSearch(chemists: Identity[]): (candidate: Identity) => Identity | undefined {
  const chemistsByName = groupBy(chemists, chemist => getTextKey(chemist.name))
  return candidate =>
    chemistsByName.get(getTextKey(candidate.name))?.find(chemist => haveMatchingAddresses(chemist, candidate))
}
