import { computeRatio } from '@/entities/report'
import type { FormFieldDefinition } from '@/shared/database'
import { groupBy, sumBy } from '@/shared/lib'
import type { Deck } from './decks'

export interface AnswerCount {
  answer: string
  answerCount: number
}

type AnswerRow = AnswerCount & { deck: Deck; question: string; firstAnswerCount: number }

export interface QuestionSummary {
  key: string
  deck: Deck
  question: string
  /** Undefined for a question that a slide's script asked. */
  kind: FormFieldDefinition['kind'] | undefined
  responseCount: number
  /** Null unless `kind` is `rating`. */
  averageRating: number | null
  /** Most frequent first, or highest first for a rating. */
  answers: AnswerCount[]
}

function summarizeQuestion([key, rows]: [string, AnswerRow[]]): QuestionSummary {
  const { deck, question } = rows[0]!
  const kind = deck.slides.flatMap(slide => slide.formFields).find(field => field.question === question)?.kind
  const responseCount = sumBy(rows, row => row.firstAnswerCount)
  const getSortValue = (row: AnswerCount) => (kind === 'rating' ? Number(row.answer) : row.answerCount)
  const answers = [...groupBy(rows, row => row.answer)]
    .map(([answer, answerRows]) => ({ answer, answerCount: sumBy(answerRows, row => row.answerCount) }))
    .sort((left, right) => getSortValue(right) - getSortValue(left))
  const averageRating =
    kind === 'rating'
      ? computeRatio(
          sumBy(answers, row => Number(row.answer) * row.answerCount),
          responseCount,
        )
      : null
  return { key, deck, question, kind, responseCount, averageRating, answers }
}

/** Returns one item per deck and question, most answered first. */
export function summarizeQuestions(rows: AnswerRow[]): QuestionSummary[] {
  return [...groupBy(rows, row => `${row.deck.key}:${row.question}`)]
    .map(summarizeQuestion)
    .sort((left, right) => right.responseCount - left.responseCount)
}
