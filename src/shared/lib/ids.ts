import { sha256 } from 'js-sha256'
import uuid from 'react-native-uuid'

// The entry point installs this global with react-native-get-random-values.
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array }

const UUID_BYTE_COUNT = 16
const SECRET_BYTE_COUNT = 32
const TIME_DIGIT_COUNT = 12

function createRandomBytes(byteCount: number): number[] {
  return [...crypto.getRandomValues(new Uint8Array(byteCount))]
}

/** Returns a version 7 UUID. It starts with the time, so that new rows are adjacent in an index. */
export function createId(): string {
  const time = Date.now().toString(16).padStart(TIME_DIGIT_COUNT, '0')
  // react-native-uuid has no version 7. Without `random`, it uses Math.random.
  const randomId = uuid.v4({ random: createRandomBytes(UUID_BYTE_COUNT) })
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomId.slice(15)}`
}

/** Returns 256 random bits in hexadecimal. */
export function createSecret(): string {
  return createRandomBytes(SECRET_BYTE_COUNT)
    .map(byte => byte.toString(16).padStart(2, '0'))
    .join('')
}

/** Returns the same UUID for the same `parts` on every device. */
export function deriveId(...parts: string[]): string {
  // The v5 function of react-native-uuid keeps fewer than 64 bits of its hash.
  return uuid.v4({ random: sha256.array(parts.join('/')).slice(0, UUID_BYTE_COUNT) })
}
