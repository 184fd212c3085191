import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Explore } from '@/features/doctor-map'
import { RadiusChips, useNearMe } from '@/features/near-me'
import { Header, Screen, SegmentedControl } from '@/shared/ui'
import { NearMeView } from './NearMeView'

const VIEW_NAMES = ['nearMe', 'explore'] as const

export function MapScreen() {
  const { t } = useTranslation(['map', 'common'])
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('nearMe')
  const isNearMe = viewName === 'nearMe'
  const nearMe = useNearMe({ isEnabled: isNearMe })
  return (
    <Screen>
      <Header isWide isTab title={t('common:tabs.Map')}>
        <SegmentedControl
          options={VIEW_NAMES.map(value => ({ value, label: t(`${value}.title`) }))}
          value={viewName}
          onChange={setViewName}
        />
        {isNearMe && <RadiusChips {...nearMe} />}
      </Header>
      {isNearMe ? <NearMeView nearMe={nearMe} /> : <Explore onOpenNearMe={() => setViewName('nearMe')} />}
    </Screen>
  )
}
