import { eq } from 'drizzle-orm'
import { formAnswers, type Executor, type FormAnswer } from '@/shared/database'
import { deriveId } from '@/shared/lib'

/** Keeps one row per call, item and question. Blank answers delete the row. */
export async function saveFormAnswer(
  executor: Executor,
  answer: Omit<FormAnswer, 'id' | 'answeredAt'>,
): Promise<void> {
  const id = deriveId(answer.callId, answer.collateralId, answer.question)
  const answers = answer.answers.map(text => text.trim()).filter(Boolean)
  if (answers.length === 0) {
    await executor.delete(formAnswers).where(eq(formAnswers.id, id))
    return
  }
  const row = { ...answer, id, answers, answeredAt: new Date().toISOString() }
  await executor.insert(formAnswers).values(row).onConflictDoUpdate({ target: formAnswers.id, set: row })
}
