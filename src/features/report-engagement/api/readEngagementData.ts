import type { Executor } from '@/shared/database'
import type { ReportScope } from '@/shared/navigation'
import { summarizeQuestions, type QuestionSummary } from '../model/questions'
import {
  excludeVideoAndFormTime,
  rankLikedSlides,
  sumEngagement,
  summarizeDecks,
  summarizeSegments,
  summarizeSlides,
} from '../model/summaries'
import { countAnswers, countDoctorsWithLikes, countLikes, sumViews } from './aggregates'
import { attachDecks } from './decks'

export async function readQuestions(executor: Executor, scope: ReportScope): Promise<QuestionSummary[]> {
  return summarizeQuestions(await attachDecks(executor, await countAnswers(executor, scope)))
}

export async function readEngagementData(executor: Executor, scope: ReportScope) {
  const viewRows = (await sumViews(executor, scope)).map(row => ({ ...row, likeCount: 0 }))
  const likeRows = (await countLikes(executor, scope)).map(row => ({ ...row, viewCount: 0, seconds: 0 }))
  const rows = (await attachDecks(executor, [...viewRows, ...likeRows])).map(excludeVideoAndFormTime)
  const slides = summarizeSlides(rows)
  return {
    totals: sumEngagement(slides),
    likingDoctorCount: await countDoctorsWithLikes(executor, scope),
    slides,
    likedSlides: rankLikedSlides(slides),
    decks: summarizeDecks(slides),
    segments: {
      specialty: summarizeSegments(rows, row => row.specialty),
      doctorClass: summarizeSegments(rows, row => row.doctorClass),
    },
    questions: await readQuestions(executor, scope),
  }
}

export type EngagementData = Awaited<ReturnType<typeof readEngagementData>>
