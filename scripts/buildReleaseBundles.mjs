// Builds the Metro release bundles, checks their modules and compiles them to Hermes bytecode.
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, statSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}
const RELEASE_ROOTS = ['index.js', 'app.json', 'src', 'node_modules']

const reactNativeManifestPath = createRequire(import.meta.url).resolve('react-native/package.json')
const cliPath = path.join(path.dirname(reactNativeManifestPath), 'cli.js')
const hermescPath = createRequire(reactNativeManifestPath).resolve(
  `hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
)

function listDevelopmentModules(sourceMapPath) {
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
  // Metro's generated modules, such as `__prelude__`, have no absolute path.
  return sections
    .flatMap(section => section.map.sources)
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative('.', source))
    .filter(source => !RELEASE_ROOTS.includes(source.split(path.sep)[0]))
}

function buildBundle(platform) {
  const outputDirectory = path.join('dist', 'bundles', platform)
  const bundlePath = path.join(outputDirectory, 'index.bundle')
  const sourceMapPath = `${bundlePath}.map`
  const bytecodePath = `${bundlePath}.hbc`
  mkdirSync(outputDirectory, { recursive: true })

  const bundleOptions = [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native builds, hermesc receives unminified code.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]
  execFileSync(process.execPath, [cliPath, 'bundle', ...bundleOptions], { stdio: 'inherit' })

  const developmentModules = listDevelopmentModules(sourceMapPath)
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle contains development modules: ${developmentModules.join(', ')}`)
  }

  execFileSync(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  })
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`)
}

buildBundle('android')
buildBundle('ios')
