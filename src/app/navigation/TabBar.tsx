import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'
import type { TabParamList } from '@/shared/navigation'
import { radius, spacing } from '@/shared/theme'
import { Column, Icon, Logo, Row, Text, Touchable, type IconName } from '@/shared/ui'

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  Doctors: 'users',
  Library: 'book-open',
  Map: 'map',
  Reports: 'bar-chart-2',
  More: 'more-horizontal',
  Content: 'layers',
  People: 'users',
}

const Surface = styled.View`
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.card};
`

const BottomBar = styled(Surface)`
  border-top-width: 1px;
`

const Rail = styled(Surface)`
  width: 88px;
  border-right-width: 1px;
`

const TabButton = styled(Touchable)<{ $isRail: boolean }>`
  ${({ $isRail }) => ($isRail ? '' : 'flex: 1;')}
  align-items: center;
  gap: ${spacing.xxs}px;
  padding: 6px 0;
`

const IconPill = styled.View<{ $isSelected: boolean }>`
  width: 48px;
  height: 28px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${radius.pill}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primaryTint : 'transparent')};
`

export function TabBar({ state, navigation, insets, isRail }: BottomTabBarProps & { isRail: boolean }) {
  const { t } = useTranslation()

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabParamList
    const label = t(`tabs.${name}`)
    const isSelected = index === state.index
    const color = isSelected ? 'primary' : 'textSecondary'
    return (
      <TabButton
        key={route.key}
        role='tab'
        aria-label={label}
        aria-selected={isSelected}
        $isRail={isRail}
        onPress={() => navigation.navigate(name)}
      >
        <IconPill $isSelected={isSelected}>
          <Icon name={TAB_ICONS[name]} color={color} />
        </IconPill>
        <Text variant='captionMedium' color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {label}
        </Text>
      </TabButton>
    )
  })

  return isRail ? (
    <Rail style={{ paddingTop: insets.top }}>
      <Column align='center' padding='lg'>
        <Logo size={44} />
      </Column>
      <Column role='tablist' gap='sm'>
        {tabs}
      </Column>
    </Rail>
  ) : (
    <BottomBar style={{ paddingBottom: insets.bottom }}>
      <Row role='tablist'>{tabs}</Row>
    </BottomBar>
  )
}
