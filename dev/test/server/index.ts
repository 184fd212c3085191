export type { Fields, Row, TestUser } from './factories'
export { startTestServer, type TestServer } from './startTestServer'
