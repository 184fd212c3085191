import { findCall, listViewedSlides } from '@/entities/call'
import { findDoctor } from '@/entities/doctor'
import { doctors, updateRecord, type Call, type Executor } from '@/shared/database'

export interface SubmittedCall {
  call: Call
  slideCount: number
  /** The topics of liked slides that are not among the doctor's interests. */
  suggestedInterests: string[]
}

export async function findSubmittedCall(
  executor: Executor,
  callId: string,
): Promise<SubmittedCall | undefined> {
  const call = await findCall(executor, callId)
  if (!call) {
    return undefined
  }
  const viewedSlides = await listViewedSlides(executor, callId)
  const likedTopics = new Set(viewedSlides.filter(slide => slide.liked).flatMap(slide => slide.topics ?? []))
  const doctor = await findDoctor(executor, call.doctorId)
  return {
    call,
    slideCount: viewedSlides.length,
    suggestedInterests: doctor ? [...likedTopics].filter(topic => !doctor.interests.includes(topic)) : [],
  }
}

export async function addInterest(executor: Executor, doctorId: string, topic: string): Promise<void> {
  const interests = (await findDoctor(executor, doctorId))?.interests ?? []
  await updateRecord(executor, doctors, doctorId, { interests: [...new Set([...interests, topic])] })
}
