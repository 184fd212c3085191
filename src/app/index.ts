export { App } from './App'
export { createAppRuntime, type AppRuntime } from './createAppRuntime'
