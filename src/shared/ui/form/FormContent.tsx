import { createContext, useRef, type ComponentRef, type ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { sizes, spacing } from '@/shared/theme'
import { ReadableColumn } from '../layout/Screen'
import { Column } from '../layout/Stack'

const FOOTER_CLEARANCE = sizes.button + spacing.xxxl

export type ViewInstance = ComponentRef<typeof View>

export const ScrollToFieldContext = createContext<((field: ViewInstance) => void) | null>(null)

interface FormContentProps {
  children: ReactNode
  /** Uses the full width on a tablet. */
  isWide?: boolean
}

/** The scrolling content of a form. It keeps the focused field above the keyboard and the `Footer`. */
export function FormContent({ children, isWide }: FormContentProps) {
  const Container = isWide ? Column : ReadableColumn
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null)
  const contentRef = useRef<ViewInstance>(null)

  function scrollToField(field: ViewInstance) {
    field.measureLayout(contentRef.current!, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - spacing.xxxl) }),
    )
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={FOOTER_CLEARANCE}
      keyboardShouldPersistTaps='handled'
    >
      <View ref={contentRef} collapsable={false}>
        <Container padding='lg' gap='md'>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </Container>
      </View>
    </KeyboardAwareScrollView>
  )
}
