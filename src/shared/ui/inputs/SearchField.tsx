import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'
import { radius, sizes, spacing } from '@/shared/theme'
import { IconButton } from '../buttons/IconButton'
import { Icon } from '../Icon'
import { Row } from '../layout/Stack'
import { BareInput } from './BareInput'

const Container = styled(Row)`
  padding-left: ${spacing.md}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${radius.control}px;
  background-color: ${({ theme }) => theme.colors.background};
`

const Input = styled(BareInput)`
  flex: 1;
  min-height: ${sizes.touchTarget}px;
`

interface SearchFieldProps {
  placeholder: string
  value: string
  onChange: (value: string) => void
}

export function SearchField({ placeholder, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation()
  return (
    <Container gap='sm'>
      <Icon name='search' size={18} color='textSecondary' />
      <Input
        role='searchbox'
        aria-label={placeholder}
        placeholder={placeholder}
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
