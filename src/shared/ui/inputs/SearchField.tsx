import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'
import { radius, sizes, spacing, useIsLargeText, type ColorName } from '@/shared/theme'
import { IconButton } from '../buttons/IconButton'
import { Icon } from '../Icon'
import { Row } from '../layout/Stack'
import { BareInput } from './BareInput'

const Container = styled(Row)<{ $color: ColorName }>`
  padding-left: ${spacing.md}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${radius.control}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`

const Input = styled(BareInput)`
  flex: 1;
  min-height: ${sizes.touchTarget}px;
`

interface SearchFieldProps {
  placeholder: string
  value: string
  onChange: (value: string) => void
  backgroundColor?: ColorName
}

export function SearchField({
  placeholder,
  value,
  onChange,
  backgroundColor = 'background',
}: SearchFieldProps) {
  const { t } = useTranslation()
  const isLargeText = useIsLargeText()
  return (
    <Container gap='sm' $color={backgroundColor}>
      <Icon name='search' size={18} color='textSecondary' />
      <Input
        role='searchbox'
        aria-label={placeholder}
        placeholder={isLargeText ? t('actions.search') : placeholder}
        value={value}
        onChangeText={onChange}
        autoCapitalize='none'
        autoCorrect={false}
        returnKeyType='search'
      />
      {value !== '' && (
        <IconButton
          icon='x'
          size={18}
          color='textSecondary'
          label={t('actions.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Container>
  )
}
