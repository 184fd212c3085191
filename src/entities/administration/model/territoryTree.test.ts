import { flattenTerritoryTree, formatAncestors } from './territoryTree'

const buildTerritory = (name, parentId = null) => ({ id: name, name, parentId })

test('each territory precedes its descendants', () => {
  const territories = [
    buildTerritory('East', 'Bengaluru'),
    buildTerritory('Karnataka'),
    buildTerritory('Kerala'),
    buildTerritory('Bengaluru', 'Karnataka'),
  ]

  expect(flattenTerritoryTree(territories).map(node => [formatAncestors(node), node.name])).toEqual([
    ['', 'Karnataka'],
    ['Karnataka', 'Bengaluru'],
    ['Karnataka › Bengaluru', 'East'],
    ['', 'Kerala'],
  ])
})

test('a territory with a missing parent is a root', () => {
  expect(flattenTerritoryTree([buildTerritory('East', 'Bengaluru')])).toMatchObject([
    { name: 'East', ancestors: [] },
  ])
})
