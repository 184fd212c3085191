// The app's side of the protocol in docs/content-packages.md.
import { z } from 'zod'
import { MAX_NOTE_LENGTH } from '@/shared/validation'

/** The server's limit on the answers to one question. */
const MAX_ANSWER_COUNT = 50
const HTML_FILE_PATTERN = /\.html?$/i
const VEEVA_URL_PATTERN = /^veeva:/i

export const INDEX_OFFSETS = { next: 1, previous: -1 }

/** Everything that a slide may know about the call. */
export interface SlideContext {
  doctor: { name: string; specialty: string; clinic: string } | null
  rep: { name: string } | null
  interests: string[]
}

export const ANONYMOUS_CONTEXT: SlideContext = { doctor: null, rep: null, interests: [] }

const textSchema = z.string().trim().max(MAX_NOTE_LENGTH)
const directionSchema = z.enum(['next', 'previous'])

const messageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('tap') }),
  z.object({ type: z.literal('swipe'), direction: directionSchema }),
  z.object({ type: z.literal('goToSlide'), index: z.int().min(1) }),
  z.object({ type: z.literal('goToSlideByName'), name: textSchema }),
  z.object({ type: z.literal('goToAdjacentSlide'), direction: directionSchema }),
  z.object({ type: z.literal('openForm'), formId: z.guid() }),
  z.object({
    type: z.literal('saveAnswer'),
    question: textSchema.min(1),
    answers: z.array(textSchema).max(MAX_ANSWER_COUNT),
  }),
])

/** Returns undefined for any `text` that is not a valid message. */
export function parseBridgeMessage(text: string): z.infer<typeof messageSchema> | undefined {
  try {
    return messageSchema.parse(JSON.parse(text))
  } catch {
    return undefined
  }
}

export function createContextScript(context: SlideContext): string {
  return `window.calloraHost.setContext(${JSON.stringify(context)});`
}

export function createVisibilityScript(isVisible: boolean): string {
  // A web view that is between two pages has no bridge.
  return `window.calloraHost?.setVisibility(${isVisible});`
}

/** Returns the script that passes a `veeva:` request back to its page, or undefined for any other `url`. */
export function createVeevaRequestScript(url: string): string | undefined {
  return VEEVA_URL_PATTERN.test(url)
    ? `window.calloraHost.handleVeevaUrl?.(${JSON.stringify(url)});`
    : undefined
}

function decodeFileUrl(url: string): string | undefined {
  try {
    // iOS reports file names in decomposed form.
    return decodeURIComponent(url.replace(/[?#].*$/, '')).normalize('NFC')
  } catch {
    return undefined
  }
}

/** Returns the path of `url` inside the package at `packageUri`, or undefined unless it is an HTML file there. */
export function resolvePackagePage(url: string, packageUri: string): string | undefined {
  const prefix = `${decodeFileUrl(packageUri)}/`
  const decodedUrl = decodeFileUrl(url)
  if (!decodedUrl?.startsWith(prefix)) {
    return undefined
  }
  const path = decodedUrl.slice(prefix.length)
  return HTML_FILE_PATTERN.test(path) && !path.split(/[/\\]/).includes('..') ? path : undefined
}
