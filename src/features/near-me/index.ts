export { useNearMe, type NearMeState } from './model/useNearMe'
export * from './ui/NearMeList'
export * from './ui/RadiusChips'
