export * from './ui/SlideForm'
export * from './ui/SlideGrid'
