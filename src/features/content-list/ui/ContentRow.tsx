import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { CollateralThumbnail } from '@/entities/collateral'
import { StatusBadges, UploadRow, UploadStatus, WorkingCopyFacts } from '@/entities/working-copy'
import { useAppNavigation } from '@/shared/navigation'
import { useIsLargeText } from '@/shared/theme'
import { ListRow } from '@/shared/ui'
import type { ListEntry } from '../model/listEntries'

const THUMBNAIL_WIDTH_FRACTION = 0.21
const MAX_THUMBNAIL_WIDTH = 104

export function ContentRow({ entry: { item, upload } }: { entry: ListEntry }) {
  const navigation = useAppNavigation()
  const width = Math.min(Math.round(useSafeAreaFrame().width * THUMBNAIL_WIDTH_FRACTION), MAX_THUMBNAIL_WIDTH)
  const isLargeText = useIsLargeText()
  const thumbnail = !isLargeText && (
    <CollateralThumbnail item={item ?? { type: upload.type, thumbnail: null }} width={width} />
  )
  if (!item) {
    return <UploadRow upload={upload} leading={thumbnail} />
  }
  return (
    <ListRow
      title={item.title}
      leading={thumbnail}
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
