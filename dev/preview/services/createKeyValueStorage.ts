import type { KeyValueStorage } from '@/shared/services'

/** Stores each item in localStorage under `<namespace>:<key>`. */
export function createKeyValueStorage(namespace: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(`${namespace}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${namespace}:${key}`, value),
    removeItem: async key => localStorage.removeItem(`${namespace}:${key}`),
  }
}
