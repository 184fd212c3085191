// Writes the launcher and notification icons of both native projects from the logo.
import { Buffer } from 'node:buffer'
import { mkdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import sharp from 'sharp'

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res'
const IOS_ICON_DIRECTORY = 'ios/Callora/Images.xcassets/AppIcon.appiconset'
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }
const LOGO_SIZE = 64

const logo = readFileSync('src/shared/assets/logo.svg', 'utf8')
const [roundedSquare, pin, cross] = logo.match(/<(rect|path)[^>]+>/g)
const [brandColor] = roundedSquare.match(/#\w+/)
const square = roundedSquare.replace(/rx="\d+"/, '')
const circle = roundedSquare.replace(/rx="\d+"/, `rx="${LOGO_SIZE / 2}"`)
const glyph = pin + cross
// The system tints these icons by their alpha channel, so the cross must be transparent.
const glyphMask = `<mask id="glyph">${glyph.replace(brandColor, '#000')}</mask>`
const createSilhouette = color => `${glyphMask}<g mask="url(#glyph)">${square.replace(brandColor, color)}</g>`

/** `padding` is in the logo's units. A negative value crops the logo. */
async function writeIcon(outputPath, { content, size, padding = 0, isOpaque = false }) {
  const viewBox = [-padding, -padding, LOGO_SIZE + 2 * padding, LOGO_SIZE + 2 * padding].join(' ')
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${content}</svg>`
  const image = sharp(Buffer.from(svg))
  mkdirSync(path.dirname(outputPath), { recursive: true })
  await (isOpaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(outputPath)
}

// An adaptive icon is 108 dp wide, of which the launcher displays the central 72 dp.
const androidIcons = [
  { type: 'mipmap', name: 'ic_launcher', sizeDp: 48, padding: 3, content: roundedSquare + glyph },
  { type: 'mipmap', name: 'ic_launcher_round', sizeDp: 48, padding: 3, content: circle + glyph },
  { type: 'mipmap', name: 'ic_launcher_foreground', sizeDp: 108, padding: 20, content: glyph },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    sizeDp: 108,
    padding: 20,
    content: createSilhouette('#fff'),
  },
  { type: 'drawable', name: 'ic_notification', sizeDp: 24, padding: -8, content: createSilhouette('#fff') },
]

for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
  for (const { type, name, sizeDp, ...icon } of androidIcons) {
    const outputPath = `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`
    await writeIcon(outputPath, { ...icon, size: sizeDp * scale })
  }
}

// Xcode derives the smaller sizes. The App Store rejects a default icon with an alpha channel.
await writeIcon(`${IOS_ICON_DIRECTORY}/default.png`, { content: square + glyph, size: 1024, isOpaque: true })
await writeIcon(`${IOS_ICON_DIRECTORY}/dark.png`, { content: createSilhouette(brandColor), size: 1024 })
await writeIcon(`${IOS_ICON_DIRECTORY}/tinted.png`, {
  content: square.replace(brandColor, '#000') + createSilhouette('#fff'),
  size: 1024,
  isOpaque: true,
})
