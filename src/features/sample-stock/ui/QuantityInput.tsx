import { Row, Stepper, Text, type FieldInputProps } from '@/shared/ui'

export function QuantityInput(props: FieldInputProps<number> & { label: string; maximum: number }) {
  return (
    <Row gap='md' justify='space-between' wrap>
      <Text variant='rowTitle'>{props.label}</Text>
      <Stepper {...props} minimum={1} />
    </Row>
  )
}
