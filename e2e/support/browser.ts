import { existsSync } from 'node:fs'
import path from 'node:path'

export const PHONE_VIEWPORT = { width: 390, height: 844 }
export const TABLET_VIEWPORT = { width: 1180, height: 820 }

// The headless shell is preferred because it uses less CPU.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']

export function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? []
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name => directories.map(directory => path.join(directory, name))).find(
      existsSync,
    )
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.')
  }
  return executablePath
}
