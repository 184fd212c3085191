import { styled } from 'styled-components/native'
import { radius, sizes, type ColorName } from '@/shared/theme'
import { Icon } from '../Icon'
import { Row } from '../layout/Stack'
import { Text } from '../Text'

export const FieldFrame = styled(Row)<{ $borderColor: ColorName }>`
  min-height: ${sizes.field}px;
  border: 1px solid ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  border-radius: ${radius.control}px;
  background-color: ${({ theme }) => theme.colors.card};
`

export function FieldError({ message }: { message?: string }) {
  return (
    !!message && (
      <Row accessible role='alert' gap='sm'>
        <Icon name='alert-circle' size={16} color='error' />
        <Text color='error'>{message}</Text>
      </Row>
    )
  )
}
