import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import Animated, { useAnimatedRef } from 'react-native-reanimated'
import Sortable from 'react-native-sortables'
import styled from 'styled-components/native'
import { savePlaylist } from '@/entities/call'
import { useDatabaseMutation, type Call } from '@/shared/database'
import {
  Button,
  Card,
  Column,
  Divider,
  EmptyState,
  QueryView,
  SectionHeader,
  Skeleton,
  TextButton,
  useSheet,
  type SheetAction,
} from '@/shared/ui'
import { usePlaylist } from '../model/usePlaylist'
import { AddToPlaylistSheet } from './AddToPlaylistSheet'
import { PlaylistRow } from './PlaylistRow'

// It takes no height, so a row measures the same at every index.
const RowDivider = styled(Divider)`
  position: absolute;
  left: 0;
  right: 0;
`

interface PlaylistProps {
  call: Pick<Call, 'id' | 'doctorId'>
  /** Scrolls with the playlist, above it. */
  header?: ReactNode
  onPresent: (collateralId: string) => void
}

export function Playlist({ call, header, onPresent }: PlaylistProps) {
  const { t } = useTranslation(['calls', 'common'])
  const scrollRef = useAnimatedRef<Animated.ScrollView>()
  const addSheet = useSheet()
  const query = usePlaylist(call)
  const collateralIds = query.data?.map(entry => entry.id) ?? []
  const { mutate: saveOrder } = useDatabaseMutation((executor, ids: string[]) =>
    savePlaylist(executor, call.id, ids),
  )

  function getRowActions(collateralId: string): SheetAction[] {
    const index = collateralIds.indexOf(collateralId)
    const otherIds = collateralIds.filter(id => id !== collateralId)
    const moveToIndex = (targetIndex: number) =>
      saveOrder([...otherIds.slice(0, targetIndex), collateralId, ...otherIds.slice(targetIndex)])
    const actions: (SheetAction | false)[] = [
      index > 0 && { icon: 'arrow-up', label: t('playlist.moveUp'), onPress: () => moveToIndex(index - 1) },
      index < otherIds.length && {
        icon: 'arrow-down',
        label: t('playlist.moveDown'),
        onPress: () => moveToIndex(index + 1),
      },
      {
        icon: 'minus-circle',
        label: t('playlist.remove'),
        isDestructive: true,
        onPress: () => saveOrder(otherIds),
      },
    ]
    return actions.filter(action => action !== false)
  }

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
              <Card role='list' aria-label={t('playlist.title')} padding='none'>
                <Sortable.Grid
                  data={entries}
                  customHandle
                  overDrag='vertical'
                  activeItemScale={1.02}
                  scrollableRef={scrollRef}
                  onDragEnd={({ data }) => saveOrder(data.map(entry => entry.id))}
                  renderItem={({ item, index }) => (
                    <>
                      <PlaylistRow
                        entry={item}
                        actions={getRowActions(item.id)}
                        onPress={() => onPresent(item.id)}
                      />
                      {index > 0 && <RowDivider $isInset />}
                    </>
                  )}
                />
              </Card>
            )
          }
        </QueryView>
      </Column>
      {query.isSuccess && (
        <AddToPlaylistSheet {...addSheet.props} collateralIds={collateralIds} onChange={saveOrder} />
      )}
    </Animated.ScrollView>
  )
}
