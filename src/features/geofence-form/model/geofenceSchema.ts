import { z } from 'zod'
import { MAX_RADIUS_M, MIN_RADIUS_M, type CenterDoctor, type GeofenceSummary } from '@/entities/geofence'
import { i18n } from '@/shared/i18n'
import type { Coordinates } from '@/shared/services'
import { shortTextSchema } from '@/shared/validation'

export const CENTER_KINDS = ['doctor', 'point'] as const

const DEFAULT_RADIUS_M = 500
const REQUIRED_FIELDS = { doctor: ['doctor'], point: ['point', 'territoryId'] } as const

// The input keeps the values of both center kinds, so that switching between them loses neither.
const inputSchema = z.object({
  centerKind: z.enum(CENTER_KINDS),
  doctor: z.custom<CenterDoctor>().nullable(),
  point: z.custom<Coordinates>().nullable(),
  territoryId: z.string().nullable(),
  label: shortTextSchema.min(1, { error: () => i18n.t('geofences:form.required.label') }),
  radiusM: z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
})

export type GeofenceInput = z.input<typeof inputSchema>
export type AreaInput = Omit<GeofenceInput, 'label'>

export function getCenter({ centerKind, doctor, point }: AreaInput): Coordinates | null {
  return centerKind === 'doctor' ? doctor && { lat: doctor.lat, lng: doctor.lng } : point
}

/** Returns the territory whose representatives receive the geofence. */
export function getTerritoryId({ centerKind, doctor, territoryId }: AreaInput): string | null {
  return centerKind === 'doctor' ? (doctor?.territoryId ?? null) : territoryId
}

export const geofenceSchema = inputSchema
  .superRefine((input, context) => {
    for (const field of REQUIRED_FIELDS[input.centerKind]) {
      if (input[field] === null) {
        context.addIssue({
          code: 'custom',
          path: [field],
          message: i18n.t(`geofences:form.required.${field}`),
        })
      }
    }
  })
  .transform(input => ({
    ...getCenter(input)!,
    doctorId: input.centerKind === 'doctor' ? input.doctor!.id : null,
    territoryId: getTerritoryId(input),
    label: input.label,
    radiusM: input.radiusM,
  }))

export type GeofenceValues = z.output<typeof geofenceSchema>

export function toFormInput(geofence?: GeofenceSummary): GeofenceInput {
  if (!geofence) {
    return {
      centerKind: 'doctor',
      doctor: null,
      point: null,
      territoryId: null,
      label: '',
      radiusM: DEFAULT_RADIUS_M,
    }
  }
  const { doctor, lat, lng, territoryId, label, radiusM } = geofence
  return { centerKind: doctor ? 'doctor' : 'point', doctor, point: { lat, lng }, territoryId, label, radiusM }
}
