import { inArray } from 'drizzle-orm'
import { collateral, collateralVersions, slides, type Executor } from '@/shared/database'
import { i18n } from '@/shared/i18n'
import { groupBy } from '@/shared/lib'
import type { Deck } from '../model/decks'

interface VersionReference {
  collateralId: string
  version: number | null
}

const getVersionKey = ({ collateralId, version }: VersionReference) => `${collateralId}:${version}`

/** Adds to each row the deck of its version. Versions of one item with an equal SHA-256 have the same deck. */
export async function attachDecks<Row extends VersionReference>(
  executor: Executor,
  rows: Row[],
): Promise<(Row & { deck: Deck })[]> {
  const ids = [...new Set(rows.map(row => row.collateralId))]
  const items = await executor.select().from(collateral).where(inArray(collateral.id, ids))
  const versions = await executor
    .select()
    .from(collateralVersions)
    .where(inArray(collateralVersions.collateralId, ids))
    .orderBy(collateralVersions.version)
  const { index, kind, title, topics, formFields } = slides
  const slideRows = await executor
    .select({
      collateralId: slides.collateralId,
      version: slides.version,
      index,
      kind,
      title,
      topics,
      formFields,
    })
    .from(slides)
    .where(inArray(slides.collateralId, ids))
    .orderBy(index)
  const slidesByVersion = groupBy(slideRows, getVersionKey)

  function createDeck({ collateralId, version }: VersionReference): Deck {
    const item = items.find(({ id }) => id === collateralId)
    const itemVersions = versions.filter(row => row.collateralId === collateralId)
    const sha256 = itemVersions.find(row => row.version === version)?.sha256
    const equalVersions = itemVersions.filter(row => row.sha256 === sha256).map(row => row.version)
    return {
      key: `${collateralId}:${sha256 ?? version}`,
      title: item?.title ?? i18n.t('reports:engagement.unknownContent'),
      type: item?.type ?? 'presentation',
      thumbnail: item?.thumbnail ?? null,
      versions: equalVersions,
      hasOtherVersions: equalVersions.length < itemVersions.length,
      slides:
        slidesByVersion.get(getVersionKey({ collateralId, version: equalVersions.at(-1) ?? version })) ?? [],
    }
  }

  return [...groupBy(rows, getVersionKey).values()].flatMap(versionRows => {
    const deck = createDeck(versionRows[0]!)
    return versionRows.map(row => ({ ...row, deck }))
  })
}
