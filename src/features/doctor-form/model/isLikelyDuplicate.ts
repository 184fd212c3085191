import type { Doctor } from '@/shared/database'
import { extractPhoneNumber, normalizeText, splitWords } from '@/shared/lib'

// The last digits are equal with and without a country or area code.
const COMPARED_DIGIT_COUNT = 8

type Identity = Pick<Doctor, 'name' | 'clinic' | 'phone' | 'registryId'>

const getRegistryKey = ({ registryId }: Identity) => (registryId ?? '').replace(/\s/g, '').toUpperCase()
const getNameKey = (doctor: Identity) => splitWords(doctor.name).sort().join(' ')
const getClinicKey = ({ clinic }: Identity) => normalizeText(clinic)
const getPhoneKey = ({ phone }: Identity) => extractPhoneNumber(phone ?? '').slice(-COMPARED_DIGIT_COUNT)

function getAbbreviatedNameKey(doctor: Identity): string {
  const words = splitWords(doctor.name)
  return `${words[0]?.[0]} ${words.at(-1)}`
}

/**
 * Registry IDs decide when both doctors have one. Otherwise the names must have the same words,
 * or the same initial and last name together with the same clinic or phone number.
 */
export function isLikelyDuplicate(left: Identity, right: Identity): boolean {
  function haveEqualKeys(getKey: (doctor: Identity) => string): boolean {
    const key = getKey(left)
    return key !== '' && key === getKey(right)
  }

  if (left.registryId && right.registryId) {
    return haveEqualKeys(getRegistryKey)
  }
  return (
    haveEqualKeys(getNameKey) ||
    (haveEqualKeys(getAbbreviatedNameKey) && (haveEqualKeys(getClinicKey) || haveEqualKeys(getPhoneKey)))
  )
}
