import Slider from '@react-native-community/slider'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useTheme } from 'styled-components/native'
import { MAX_RADIUS_M, MIN_RADIUS_M } from '@/entities/geofence'
import { formatDistance } from '@/shared/i18n'
import { sizes } from '@/shared/theme'
import { Banner, Column, Row, Text } from '@/shared/ui'
import { getTerritoryId } from '../model/geofenceSchema'
import type { GeofenceEditor } from '../model/useGeofenceEditor'

/** The steps grow with the radius, so that small radii remain selectable on a narrow slider. */
const RADIUS_STEPS_M = [
  MIN_RADIUS_M,
  ...[150, 200, 250, 300, 400, 500, 600, 700, 800, 900, 1000, 1200, 1500, 2000, 2500, 3000, 4000],
  MAX_RADIUS_M,
]

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } })

export function RadiusField({ editor }: { editor: GeofenceEditor }) {
  const { t } = useTranslation('geofences')
  const { colors } = useTheme()
  const { control, circle, enclosedDoctors, input } = editor
  const { value: radiusM, onChange } = useController({ control, name: 'radiusM' }).field
  // The slider is uncontrolled, because a `value` that changes during a drag moves the thumb back.
  const [initialStepIndex] = useState(() => RADIUS_STEPS_M.findIndex(step => step >= radiusM))
  const territoryId = getTerritoryId(input)
  const otherTerritoryCount = enclosedDoctors.filter(doctor => doctor.territoryId !== territoryId).length

  return (
    <Column>
      <Row gap='sm'>
        <Text variant='rowTitle' flex={1}>
          {t('form.radius')}
          {circle && (
            <Text color='textSecondary'>{` · ${t('form.enclosedCount', { count: enclosedDoctors.length })}`}</Text>
          )}
        </Text>
        <Text variant='heading'>{formatDistance(radiusM)}</Text>
      </Row>
      <Row gap='sm'>
        <Text variant='caption' color='textSecondary'>
          {formatDistance(MIN_RADIUS_M)}
        </Text>
        <Column flex={1}>
          <Slider
            accessibilityLabel={t('form.radius')}
            accessibilityValue={{ text: formatDistance(radiusM) }}
            aria-valuenow={radiusM}
            maximumValue={RADIUS_STEPS_M.length - 1}
            step={1}
            value={initialStepIndex}
            tapToSeek
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.fieldBorder}
            thumbTintColor={colors.primary}
            style={styles.slider}
            onValueChange={stepIndex => onChange(RADIUS_STEPS_M[Math.round(stepIndex)])}
            onSlidingComplete={editor.fitMapToCircle}
          />
        </Column>
        <Text variant='caption' color='textSecondary'>
          {formatDistance(MAX_RADIUS_M)}
        </Text>
      </Row>
      {territoryId !== null && otherTerritoryCount > 0 && (
        <Banner
          icon='info'
          tone='info'
          title={t('form.otherTerritoryTitle', { count: otherTerritoryCount })}
          message={t('form.otherTerritoryMessage')}
        />
      )}
    </Column>
  )
}
