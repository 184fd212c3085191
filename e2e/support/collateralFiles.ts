import { readFileSync } from 'node:fs'
import path from 'node:path'
import { crc32, deflateSync } from 'node:zlib'
import { zipSync } from 'fflate'

export interface CollateralFile {
  name: string
  bytes: Uint8Array
}

const DEMO_CONTENT_DIRECTORY = path.join(__dirname, '../../dev/content')
const IMAGE_WIDTH = 640
const IMAGE_HEIGHT = 480
const BAR_PITCH = 60

function encodeUint32(value: number) {
  const buffer = Buffer.alloc(4)
  buffer.writeUInt32BE(value)
  return buffer
}

function encodePngChunk(type: string, ...parts: Buffer[]) {
  const body = Buffer.concat([Buffer.from(type), ...parts])
  return Buffer.concat([encodeUint32(body.length - type.length), body, encodeUint32(crc32(body))])
}

/** Draws `barCount` white bars on `color`, an RGB value in hexadecimal. */
export function createImage(barCount = 1, color = '7a1633'): CollateralFile {
  // Each row starts with a filter byte. Each pixel is an index into the two-color palette.
  const rowLength = IMAGE_WIDTH + 1
  const pixels = Buffer.alloc(rowLength * IMAGE_HEIGHT)
  for (let barIndex = 1; barIndex <= Math.min(barCount, 9); barIndex++) {
    for (let y = 380 - barIndex * 30; y < 420; y++) {
      const offset = y * rowLength + barIndex * BAR_PITCH
      pixels.fill(1, offset, offset + 40)
    }
  }
  const bytes = Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    encodePngChunk(
      'IHDR',
      encodeUint32(IMAGE_WIDTH),
      encodeUint32(IMAGE_HEIGHT),
      Buffer.from([8, 3, 0, 0, 0]),
    ),
    encodePngChunk('PLTE', Buffer.from(`${color}ffffff`, 'hex')),
    encodePngChunk('IDAT', deflateSync(pixels)),
    encodePngChunk('IEND'),
  ])
  return { name: 'picture.png', bytes }
}

/** Zips `files`, which maps a path to its text or bytes, with `manifest` as manifest.json. */
export function createPackage(files: Record<string, string | Uint8Array>, manifest?: object): CollateralFile {
  const entries = Object.entries({ ...files, ...(manifest && { 'manifest.json': JSON.stringify(manifest) }) })
  const bytes = zipSync(Object.fromEntries(entries.map(([name, content]) => [name, Buffer.from(content)])))
  return { name: 'deck.zip', bytes }
}

export function createImageDeck(slideCount = 3, color?: string): CollateralFile {
  const slideIndexes = Array.from({ length: slideCount }, (_, offset) => offset + 1)
  return createPackage(
    Object.fromEntries(slideIndexes.map(index => [`Slide${index}.png`, createImage(index, color).bytes])),
  )
}

/** Reads a PDF, picture or video of dev/content. */
export function readDemoFile(name: string): CollateralFile {
  return { name, bytes: readFileSync(path.join(DEMO_CONTENT_DIRECTORY, name)) }
}
