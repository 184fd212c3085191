import type { WorkingCopy } from '@/entities/working-copy'

type CollateralType = WorkingCopy['type']

/** Returns the types that suit `fileName`, the most likely first. */
export function suggestTypes(fileName: string): [CollateralType, ...CollateralType[]] {
  if (/\.(mp4|mov)$/i.test(fileName)) {
    return ['video']
  }
  if (/\.(jpe?g|png|webp)$/i.test(fileName)) {
    return ['picture', 'brochure']
  }
  return /\.zip$/i.test(fileName)
    ? ['presentation', 'brochure', 'document']
    : ['document', 'brochure', 'presentation']
}

export function suggestTitle(fileName: string): string {
  const words = fileName
    .replace(/\.\w+$/, '')
    .replace(/[-_\s]+/g, ' ')
    .trim()
  return words.charAt(0).toUpperCase() + words.slice(1)
}
