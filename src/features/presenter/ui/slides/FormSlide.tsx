import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { styled, ThemeProvider } from 'styled-components/native'
import { radius, spacing, themes } from '@/shared/theme'
import { Banner, Button, Column, EmptyState, FormContent, ReadableColumn, Text } from '@/shared/ui'
import type { ControlInsets } from '../../model/stageLayout'
import type { Viewer, ViewerSlide } from '../../model/viewer'
import { FormQuestion } from './FormQuestion'

const Surface = styled(ReadableColumn)`
  overflow: hidden;
  border-radius: ${radius.hero}px;
  background-color: ${({ theme }) => theme.colors.background};
`

interface FormSlideProps {
  viewer: Viewer
  slide: ViewerSlide
  insets: ControlInsets
}

/** Reports each answer as it changes, so that closing the form loses nothing. */
export function FormSlide({ viewer, slide, insets }: FormSlideProps) {
  const { t } = useTranslation(['presenter', 'common'])
  const [isComplete, setIsComplete] = useState(false)
  const padding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(spacing.sm, insets.horizontal),
  }
  return (
    <ThemeProvider theme={themes.light}>
      <Column flex={1} style={padding}>
        <Surface flex={1}>
          {isComplete ? (
            <EmptyState icon='check' title={t('form.thanks')} isCompact>
              <Button label={t('form.close')} onPress={viewer.onClose} />
              <Button label={t('form.edit')} variant='secondary' onPress={() => setIsComplete(false)} />
            </EmptyState>
          ) : (
            <FormContent>
              <Text role='heading' variant='title'>
                {viewer.title}
              </Text>
              {!viewer.context.doctor && <Banner icon='info' tone='info' title={t('form.outsideCall')} />}
              {slide.formFields.map((field, fieldIndex) => (
                <FormQuestion
                  key={fieldIndex}
                  field={field}
                  answers={viewer.answers.get(field.question) ?? []}
                  onChange={answers => viewer.onAnswer(field.question, answers)}
                />
              ))}
              <Button
                label={t('common:actions.done')}
                onPress={viewer.onFormComplete ?? (() => setIsComplete(true))}
              />
            </FormContent>
          )}
        </Surface>
      </Column>
    </ThemeProvider>
  )
}
