import { sha256 } from 'js-sha256'
import uuid from 'react-native-uuid'

// The entry point installs this global with react-native-get-random-values.
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array }

const UUID_BYTE_COUNT = 16

export function createId(): string {
  // Without `random`, react-native-uuid uses Math.random.
  return uuid.v4({ random: [...crypto.getRandomValues(new Uint8Array(UUID_BYTE_COUNT))] })
}

/** Returns the same UUID for the same `parts` on every device. */
export function deriveId(...parts: string[]): string {
  // The v5 function of react-native-uuid keeps fewer than 64 bits of its hash.
  return uuid.v4({ random: sha256.array(parts.join('/')).slice(0, UUID_BYTE_COUNT) })
}
