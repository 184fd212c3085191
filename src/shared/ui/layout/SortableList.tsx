import type { ComponentProps, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import Sortable from 'react-native-sortables'
import { styled } from 'styled-components/native'
import { radius, sizes, spacing } from '@/shared/theme'
import { Touchable } from '../buttons/Touchable'
import { Icon } from '../Icon'
import { ActionSheet, type SheetAction } from '../sheets/ActionSheet'
import { useSheet } from '../sheets/useSheet'
import { Card, Divider } from './Card'
import { Column, Row } from './Stack'

const RowContainer = styled(Row)`
  border-radius: ${radius.card}px;
  background-color: ${({ theme }) => theme.colors.card};
`

const RowContent = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: ${spacing.md}px 0 ${spacing.md}px ${spacing.lg}px;
`

const HandleArea = styled(Column)`
  width: ${sizes.button}px;
  height: ${sizes.field}px;
`

// It takes no height, so a row measures the same at every index.
const RowDivider = styled(Divider)`
  position: absolute;
  left: 0;
  right: 0;
`

interface SortableRowProps {
  /** Names the row in its handle's label and in its sheet. */
  title: string
  /** The alternatives to dragging. A tap on the handle lists them, and so does a screen reader. */
  actions: SheetAction[]
  /** By default, a tap on the row also lists `actions`. */
  onPress?: () => void
  children: ReactNode
}

export function SortableRow({ title, actions, onPress, children }: SortableRowProps) {
  const { t } = useTranslation()
  const sheet = useSheet()
  return (
    <RowContainer role='listitem'>
      <RowContent
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={event =>
          actions.find(({ label }) => label === event.nativeEvent.actionName)?.onPress()
        }
        onPress={onPress ?? sheet.open}
      >
        {children}
      </RowContent>
      <Sortable.Handle>
        <Sortable.Touchable
          accessible
          role='button'
          aria-label={t('actions.arrange', { title })}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={sheet.open}
          onTap={sheet.open}
        >
          <HandleArea align='center' justify='center'>
            <Icon name='menu' color='textSecondary' />
          </HandleArea>
        </Sortable.Touchable>
      </Sortable.Handle>
      <ActionSheet {...sheet.props} title={title} actions={actions} />
    </RowContainer>
  )
}

export type SortableScrollRef = ComponentProps<typeof Sortable.Grid>['scrollableRef']

interface SortableListProps<Item> {
  label: string
  items: Item[]
  /** The enclosing scroll view, which scrolls when a dragged row reaches its edge. */
  scrollRef: SortableScrollRef
  /** Returns a `SortableRow` whose actions include `moveActions`. */
  renderRow: (item: Item, moveActions: SheetAction[], index: number) => ReactNode
  onReorder: (ids: string[]) => void
}

/** A card of a few rows that the user reorders by dragging. */
export function SortableList<Item extends { id: string }>(props: SortableListProps<Item>) {
  const { label, items, scrollRef, renderRow, onReorder } = props
  const { t } = useTranslation()

  function getMoveActions({ id }: Item, index: number): SheetAction[] {
    const otherIds = items.map(item => item.id).filter(otherId => otherId !== id)
    const moveToIndex = (targetIndex: number) =>
      onReorder([...otherIds.slice(0, targetIndex), id, ...otherIds.slice(targetIndex)])
    const actions: (SheetAction | false)[] = [
      index > 0 && { icon: 'arrow-up', label: t('actions.moveUp'), onPress: () => moveToIndex(index - 1) },
      index < otherIds.length && {
        icon: 'arrow-down',
        label: t('actions.moveDown'),
        onPress: () => moveToIndex(index + 1),
      },
    ]
    return actions.filter(action => action !== false)
  }

  return (
    <Card role='list' aria-label={label} padding='none'>
      <Sortable.Grid
        data={items}
        customHandle
        overDrag='vertical'
        activeItemScale={1.02}
        scrollableRef={scrollRef}
        onDragEnd={({ data, fromIndex, toIndex }) =>
          fromIndex !== toIndex && onReorder(data.map(item => item.id))
        }
        renderItem={({ item, index }) => (
          <>
            {renderRow(item, getMoveActions(item, index), index)}
            {index > 0 && <RowDivider $isInset />}
          </>
        )}
      />
    </Card>
  )
}
