import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { CollateralThumbnail } from '@/entities/collateral'
import { StatusBadges, UploadRow, UploadStatus, WorkingCopyFacts } from '@/entities/working-copy'
import { useAppNavigation } from '@/shared/navigation'
import { ListRow } from '@/shared/ui'
import type { ListEntry } from '../model/listEntries'

const THUMBNAIL_WIDTH_FRACTION = 0.21
const MAX_THUMBNAIL_WIDTH = 104

export function ContentRow({ entry: { item, upload } }: { entry: ListEntry }) {
  const navigation = useAppNavigation()
  const width = Math.min(Math.round(useSafeAreaFrame().width * THUMBNAIL_WIDTH_FRACTION), MAX_THUMBNAIL_WIDTH)
  if (!item) {
    return (
      <UploadRow
        upload={upload}
        leading={<CollateralThumbnail item={{ type: upload.type, thumbnail: null }} width={width} />}
      />
    )
  }
  return (
    <ListRow
      title={item.title}
      leading={<CollateralThumbnail item={item} width={width} />}
      hasChevron
      onPress={() => navigation.navigate('ContentItem', { collateralId: item.id })}
    >
      {upload ? (
        <UploadStatus upload={upload} />
      ) : (
        <>
          <WorkingCopyFacts item={item} />
          <StatusBadges item={item} />
        </>
      )}
    </ListRow>
  )
}
