import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext, radius, spacing } from '@/shared/theme'
import { Column, Icon, Row, Text } from '@/shared/ui'

const HIGHLIGHTS = [
  { key: 'plan', icon: 'calendar' },
  { key: 'present', icon: 'monitor' },
  { key: 'report', icon: 'clipboard' },
] as const

const Container = styled(Column)`
  margin: ${spacing.lg}px 0 ${spacing.lg}px ${spacing.lg}px;
  border-radius: ${radius.sheet}px;
  background-color: ${({ theme }) => theme.colors.heroEnd};
`

const IconCircle = styled(Row)`
  width: 48px;
  height: 48px;
  border-radius: ${radius.pill}px;
  background-color: ${({ theme }) => theme.colors.heroStart};
`

/** Fills the half of a tablet beside the sign-in form. */
export function BrandPanel() {
  const { t } = useTranslation('accounts', { keyPrefix: 'signIn' })
  return (
    <Container flex={1} justify='center' padding='xxxl'>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <Column gap='xl'>
          <Text variant='figure' color='onHero'>
            {t('tagline')}
          </Text>
          {HIGHLIGHTS.map(({ key, icon }) => (
            <Row key={key} gap='lg'>
              <IconCircle justify='center'>
                <Icon name={icon} color='onHero' />
              </IconCircle>
              <Text variant='bodyLarge' color='onHero'>
                {t(`highlights.${key}`)}
              </Text>
            </Row>
          ))}
        </Column>
      </MaxFontScaleContext>
    </Container>
  )
}
