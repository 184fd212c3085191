import { z } from 'zod'
import type { Hotspot } from '@/shared/database'
import { i18n } from '@/shared/i18n'
import { shortTextSchema } from '@/shared/validation'

// The server enforces the same limits.
const MAX_HOTSPOT_COUNT = 50
const MAX_EDGE_FRACTION = 1.001

export function findHotspotError({ x, y, w, h, targetIndex, formId }: Hotspot) {
  if (w === 0 || h === 0) {
    return 'sizeRequired'
  }
  if (Math.max(x + w, y + h) > MAX_EDGE_FRACTION) {
    return 'outOfBounds'
  }
  return targetIndex || formId ? undefined : 'targetRequired'
}

export const slideSchema = z.object({
  title: shortTextSchema,
  topics: z.array(z.string()),
  hotspots: z
    .array(z.custom<Hotspot>())
    .max(MAX_HOTSPOT_COUNT, {
      error: () => i18n.t('contentAdmin:hotspots.tooMany', { count: MAX_HOTSPOT_COUNT }),
    })
    .superRefine((hotspots, context) =>
      hotspots.forEach((hotspot, index) => {
        const errorKey = findHotspotError(hotspot)
        if (errorKey) {
          context.addIssue({
            code: 'custom',
            message: i18n.t(`contentAdmin:hotspots.${errorKey}`, { number: index + 1 }),
          })
        }
      }),
    ),
})

export type SlideValues = z.infer<typeof slideSchema>
