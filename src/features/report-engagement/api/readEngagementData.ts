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

/** Returns the views and the likes per slide, specialty and class. */
async function listSlideRows(executor: Executor, scope: ReportScope) {
  const viewRows = (await sumViews(executor, scope)).map(row => ({ ...row, likeCount: 0 }))
  const likeRows = (await countLikes(executor, scope)).map(row => ({ ...row, viewCount: 0, seconds: 0 }))
  return (await attachDecks(executor, [...viewRows, ...likeRows])).map(excludeVideoAndFormTime)
}

/** Returns the part of `readEngagementData` by which team members are compared. */
export async function readEngagementSummary(executor: Executor, scope: ReportScope) {
  return {
    totals: sumEngagement(await listSlideRows(executor, scope)),
    likingDoctorCount: await countDoctorsWithLikes(executor, scope),
  }
}

export async function readEngagementData(executor: Executor, scope: ReportScope) {
  const rows = await listSlideRows(executor, scope)
  const slides = summarizeSlides(rows)
  return {
    totals: sumEngagement(rows),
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
export type EngagementSummary = Awaited<ReturnType<typeof readEngagementSummary>>
