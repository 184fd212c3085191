export * from './ui/SlideForm'
export * from './ui/SlideList'
