import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

let settingsPath

beforeEach(() => {
  settingsPath = path.join(mkdtempSync(path.join(tmpdir(), 'callora-settings-')), '.env')
})

afterEach(() => rmSync(path.dirname(settingsPath), { recursive: true }))

function runCheck() {
  const env = { ...process.env, ENVFILE: settingsPath }
  return spawnSync(process.execPath, ['scripts/checkReleaseSettings.mjs'], { env, encoding: 'utf8' })
}

test('a release accepts an https address with a domain name', () => {
  writeFileSync(settingsPath, 'API_URL=https://callora.example.com')

  expect(runCheck().status).toBe(0)
})

test.each(['', 'http://callora.example.com', 'https://localhost:8000', 'https://192.0.2.1', 'https://[::1]'])(
  'a release refuses API_URL "%s"',
  url => {
    writeFileSync(settingsPath, `API_URL=${url}`)

    expect(runCheck()).toMatchObject({ status: 1, stderr: expect.stringContaining(`got "${url}"`) })
  },
)

test('a release refuses a missing settings file', () => {
  expect(runCheck()).toMatchObject({ status: 1, stderr: expect.stringContaining(settingsPath) })
})
