export { registerBackgroundFetch } from './backgroundFetch'
export { createDeviceServices } from './createDeviceServices'
