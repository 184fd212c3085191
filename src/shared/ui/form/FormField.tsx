import { use, useImperativeHandle, useRef, type ReactNode } from 'react'
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form'
import { View } from 'react-native'
import { spacing } from '@/shared/theme'
import { FieldError } from '../inputs/FieldFrame'
import { TextField, type TextFieldProps } from '../inputs/TextField'
import { Text } from '../Text'
import { ScrollToFieldContext, type ViewInstance } from './FormContent'

interface FieldBinding<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>
  name: Name
  hint?: string
}

export interface FieldInputProps<Value> {
  value: Value
  onChange: (value: Value) => void
  hasError: boolean
}

/** Binds an input to a form field, displays its error, and scrolls to it when it is the first invalid field. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  hint,
  children,
}: FieldBinding<Values, Name, Output> & {
  children: (input: FieldInputProps<FieldPathValue<Values, Name>>) => ReactNode
}) {
  const { field, fieldState } = useController({ control, name })
  const scrollToField = use(ScrollToFieldContext)
  const viewRef = useRef<ViewInstance>(null)
  // react-hook-form calls `focus` on the first invalid field after a submission.
  useImperativeHandle(field.ref, () => ({ focus: () => viewRef.current && scrollToField?.(viewRef.current) }))

  return (
    <View ref={viewRef} collapsable={false} style={{ gap: spacing.sm }}>
      {children({ value: field.value, onChange: field.onChange, hasError: fieldState.invalid })}
      <FieldError message={fieldState.error?.message} />
      {!!hint && !fieldState.invalid && (
        <Text variant='caption' color='textSecondary'>
          {hint}
        </Text>
      )}
    </View>
  )
}

export function FormTextField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
  Output,
>({
  control,
  name,
  hint,
  ...textFieldProps
}: FieldBinding<Values, Name, Output> & Omit<TextFieldProps, keyof FieldInputProps<string>>) {
  return (
    <FormField control={control} name={name} hint={hint}>
      {input => (
        <TextField {...textFieldProps} {...input} onChange={input.onChange as (text: string) => void} />
      )}
    </FormField>
  )
}
