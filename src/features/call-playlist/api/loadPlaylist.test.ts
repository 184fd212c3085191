import { createCallVoid, createOpenCall, createPlaylistItem, createViewEvent } from '@test/callFactories'
import { createCollateral } from '@test/collateralFactories'
import { createCall, createTestDatabase } from '@test/database'
import { loadPlaylist } from './loadPlaylist'

test('an item that was shown only in a voided call counts as unseen', async () => {
  const database = await createTestDatabase()
  const { id: collateralId } = await createCollateral(database)
  const call = await createOpenCall(database)
  await createPlaylistItem(database, { callId: call.id, collateralId })
  const voidedCall = await createCall(database, { doctorId: call.doctorId })
  await createViewEvent(database, { callId: voidedCall.id, collateralId })
  await createCallVoid(database, { callId: voidedCall.id })

  expect(await loadPlaylist(database.reader, call)).toMatchObject([{ lastSeenDate: null }])
})
