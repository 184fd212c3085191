import type { Control } from 'react-hook-form'
import { z } from 'zod'
import { titleSchema, type WorkingCopy } from '@/entities/working-copy'
import type { FormFieldDefinition } from '@/shared/database'
import { i18n } from '@/shared/i18n'
import { shortTextSchema } from '@/shared/validation'

// The server enforces the same limits.
export const MAX_QUESTION_COUNT = 50
export const MIN_OPTION_COUNT = 2
export const MAX_OPTION_COUNT = 50

export const QUESTION_KINDS = ['text', 'singleChoice', 'multipleChoice', 'rating'] as const

export function hasOptions(kind: FormFieldDefinition['kind']): boolean {
  return kind === 'singleChoice' || kind === 'multipleChoice'
}

/** Returns the indexes of the non-empty texts that equal an earlier one. */
function findDuplicateIndexes(texts: string[]): number[] {
  return texts.flatMap((text, index) => (text !== '' && texts.indexOf(text) < index ? [index] : []))
}

const optionSchema = shortTextSchema.min(1, { error: () => i18n.t('contentAdmin:form.optionRequired') })

const questionSchema = z
  .object({
    kind: z.enum(QUESTION_KINDS),
    question: shortTextSchema.min(1, { error: () => i18n.t('contentAdmin:form.questionRequired') }),
    // A kind without options ignores them, so that changing the kind loses no input.
    options: z.array(z.object({ text: z.string().trim() })),
  })
  .superRefine(({ kind, options }, context) => {
    const texts = hasOptions(kind) ? options.map(option => option.text) : []
    const duplicateIndexes = findDuplicateIndexes(texts)
    texts.forEach((text, index) => {
      const message = duplicateIndexes.includes(index)
        ? i18n.t('contentAdmin:form.optionRepeated')
        : optionSchema.safeParse(text).error?.issues[0]?.message
      if (message) {
        context.addIssue({ code: 'custom', path: ['options', index, 'text'], message })
      }
    })
  })

export const formSchema = z.object({
  title: titleSchema,
  questions: z.array(questionSchema).superRefine((questions, context) => {
    for (const index of findDuplicateIndexes(questions.map(({ question }) => question))) {
      context.addIssue({
        code: 'custom',
        path: [index, 'question'],
        message: i18n.t('contentAdmin:form.questionRepeated'),
      })
    }
  }),
})

type Question = z.infer<typeof questionSchema>
type FormValues = z.infer<typeof formSchema>
export type FormControl = Control<FormValues, unknown, FormValues>

export function toQuestion({ kind, question, options = [] }: FormFieldDefinition): Question {
  const texts = options.length > 0 ? options : Array<string>(MIN_OPTION_COUNT).fill('')
  return { kind, question, options: texts.map(text => ({ text })) }
}

export function toFormField({ kind, question, options }: Question): Required<FormFieldDefinition> {
  return { kind, question, options: hasOptions(kind) ? options.map(option => option.text) : [] }
}

export function toFormValues(item?: WorkingCopy): FormValues {
  const fields: FormFieldDefinition[] = item?.slides[0]?.formFields ?? [
    { kind: 'singleChoice', question: '' },
  ]
  return { title: item?.title ?? '', questions: fields.map(toQuestion) }
}
