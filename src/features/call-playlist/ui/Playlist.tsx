import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import Animated, { useAnimatedRef } from 'react-native-reanimated'
import { savePlaylist } from '@/entities/call'
import { useDatabaseMutation, type Call } from '@/shared/database'
import {
  Button,
  Card,
  Column,
  EmptyState,
  QueryView,
  SectionHeader,
  Skeleton,
  SortableList,
  TextButton,
  useSheet,
  type SheetAction,
} from '@/shared/ui'
import { usePlaylist } from '../model/usePlaylist'
import { AddToPlaylistSheet } from './AddToPlaylistSheet'
import { PlaylistRow } from './PlaylistRow'

interface PlaylistProps {
  call: Pick<Call, 'id' | 'doctorId'>
  /** Scrolls with the playlist, above it. */
  header?: ReactNode
  footer?: ReactNode
  onPresent: (collateralId: string) => void
}

export function Playlist({ call, header, footer, onPresent }: PlaylistProps) {
  const { t } = useTranslation(['calls', 'common'])
  const scrollRef = useAnimatedRef<Animated.ScrollView>()
  const addSheet = useSheet()
  const query = usePlaylist(call)
  const collateralIds = query.data?.map(entry => entry.id) ?? []
  const { mutate: saveOrder } = useDatabaseMutation((executor, ids: string[]) =>
    savePlaylist(executor, call.id, ids),
  )

  const getRemoveAction = (collateralId: string): SheetAction => ({
    icon: 'minus-circle',
    label: t('playlist.remove'),
    isDestructive: true,
    onPress: () => saveOrder(collateralIds.filter(id => id !== collateralId)),
  })

  return (
    <Animated.ScrollView ref={scrollRef}>
      <Column padding='lg' gap='md'>
        {header}
        <SectionHeader title={t('playlist.title')}>
          <TextButton
            icon='plus'
            label={t('common:actions.add')}
            accessibilityLabel={t('playlist.add')}
            onPress={addSheet.open}
          />
        </SectionHeader>
        <QueryView query={query} skeleton={<Skeleton count={3} isInline />}>
          {entries =>
            entries.length === 0 ? (
              <Card>
                <EmptyState
                  icon='layers'
                  title={t('playlist.emptyTitle')}
                  message={t('playlist.emptyMessage')}
                  isCompact
                >
                  <Button
                    icon='plus'
                    label={t('playlist.addFromLibrary')}
                    variant='secondary'
                    onPress={addSheet.open}
                  />
                </EmptyState>
              </Card>
            ) : (
              <SortableList
                label={t('playlist.title')}
                items={entries}
                scrollRef={scrollRef}
                onReorder={saveOrder}
                renderRow={(entry, moveActions) => (
                  <PlaylistRow
                    entry={entry}
                    actions={[...moveActions, getRemoveAction(entry.id)]}
                    onPress={() => onPresent(entry.id)}
                  />
                )}
              />
            )
          }
        </QueryView>
        {footer}
      </Column>
      {query.isSuccess && (
        <AddToPlaylistSheet {...addSheet.props} collateralIds={collateralIds} onChange={saveOrder} />
      )}
    </Animated.ScrollView>
  )
}
