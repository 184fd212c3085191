export type { TestUser } from './factories'
export { startTestServer, type TestServer } from './startTestServer'
