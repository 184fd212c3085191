import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { styled, useTheme } from 'styled-components/native'

const Container = styled.View`
  flex: 1;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.neutralTint};
`

export function MapSkeleton() {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <Container>
      <ActivityIndicator aria-label={t('states.loading')} color={colors.primary} />
    </Container>
  )
}
