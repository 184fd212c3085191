export { useStartCall } from './model/useStartCall'
export * from './ui/OpenCallBanner'
