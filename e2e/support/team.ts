import type { TestServer } from '@test/server'

const CATALOG_ENTRIES = [
  { kind: 'product', name: 'Tensora', competitorBrands: ['Pressol', 'Vasonil'] },
  { kind: 'product', name: 'Glycora', competitorBrands: ['Diabrin'] },
  { kind: 'topic', name: 'Hypertension' },
  { kind: 'specialty', name: 'Cardiology' },
  { kind: 'specialty', name: 'Diabetology' },
]

export type Team = Awaited<ReturnType<typeof createTeam>>

/** Creates a small catalog, an admin, and a representative and their manager in one territory. */
export async function createTeam(server: TestServer) {
  await server.insertRows('catalog_entries', CATALOG_ENTRIES)
  const territory = await server.createTerritory({ name: 'Central' })
  const manager = await server.createUser({
    name: 'Manoj Pillai',
    role: 'manager',
    territoryId: territory.id,
  })
  const rep = await server.createUser({
    name: 'Asha Verma',
    managerId: manager.id,
    territoryId: territory.id,
  })
  const admin = await server.createUser({ name: 'Leela Thomas', role: 'admin' })
  return { territory, manager, rep, admin }
}
