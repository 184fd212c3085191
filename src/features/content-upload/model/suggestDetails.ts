import type { WorkingCopy } from '@/entities/working-copy'

const TYPE_PATTERNS = [
  { type: 'presentation', pattern: /\.zip$/i },
  { type: 'picture', pattern: /\.(jpe?g|png|webp)$/i },
  { type: 'video', pattern: /\.(mp4|mov)$/i },
] as const

/** Derives the initial title and type of an upload from `fileName`. */
export function suggestDetails(fileName: string): Pick<WorkingCopy, 'title' | 'type'> {
  const words = fileName
    .replace(/\.\w+$/, '')
    .replace(/[-_\s]+/g, ' ')
    .trim()
  return {
    title: words.charAt(0).toUpperCase() + words.slice(1),
    type: TYPE_PATTERNS.find(({ pattern }) => pattern.test(fileName))?.type ?? 'document',
  }
}
