import { RadiusMap } from '@/features/doctor-map'
import { NearMeList, type NearMeState } from '@/features/near-me'
import { useDeviceServices } from '@/shared/services'
import { useIsTablet } from '@/shared/theme'
import { Column, ListPane, Row } from '@/shared/ui'

/** The list of nearby doctors, beside a map of the radius on a tablet. */
export function NearMeView({ nearMe }: { nearMe: NearMeState }) {
  const isTablet = useIsTablet()
  const { MapView } = useDeviceServices().views
  const { position } = nearMe.currentPosition
  const hasMap = isTablet && MapView !== null && position !== null
  return (
    <Row flex={1} align='stretch'>
      <ListPane $isSplit={hasMap}>
        <NearMeList {...nearMe} />
      </ListPane>
      {hasMap && (
        <Column flex={1}>
          <RadiusMap position={position} radiusM={nearMe.radiusM} />
        </Column>
      )}
    </Row>
  )
}
