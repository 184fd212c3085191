export * from './engagementReport'
export * from './ui/AnswerList'
export { LikedSlideList } from './ui/LikedSlides'
