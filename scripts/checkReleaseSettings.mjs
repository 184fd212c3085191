// Gradle and Xcode run this from the project root before a release build. It reads react-native-config's file.
import { existsSync, readFileSync } from 'node:fs'
import { isIP } from 'node:net'
import { parseEnv } from 'node:util'

function isProductionUrl(url) {
  if (!URL.canParse(url)) {
    return false
  }
  const { protocol, hostname } = new URL(url)
  const isLocalHost = /(^|\.)(localhost|local)$/.test(hostname) || isIP(hostname.replace(/[[\]]/g, '')) !== 0
  return protocol === 'https:' && !isLocalHost
}

const settingsPath = process.env.ENVFILE || '.env'
const { API_URL = '' } = existsSync(settingsPath) ? parseEnv(readFileSync(settingsPath, 'utf8')) : {}

if (!isProductionUrl(API_URL)) {
  // Xcode displays output that starts with "error:" as a build error.
  console.error(
    `error: A release requires API_URL in ${settingsPath} to be an https URL with a domain name; got "${API_URL}".`,
  )
  process.exitCode = 1
}
