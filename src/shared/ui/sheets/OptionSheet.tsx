import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { filterBySearchText, joinDetails, toggleItem } from '@/shared/lib'
import { Button } from '../buttons/Button'
import { EmptyState, NoResultsState } from '../feedback/EmptyState'
import { SearchField } from '../inputs/SearchField'
import { ListRow } from '../layout/ListRow'
import { Column, Row } from '../layout/Stack'
import { Sheet, type SheetVisibility } from './Sheet'

const MAX_OPTIONS_WITHOUT_SEARCH = 8

export interface Option<Value extends string = string> {
  value: Value
  label: string
  description?: string
  leading?: ReactNode
  trailing?: ReactNode
}

export type Selection<Value extends string> =
  | { isMultiple?: false; value: Value | null | undefined; onChange: (value: Value) => void }
  | { isMultiple: true; value: Value[]; onChange: (value: Value[]) => void }

export function getSelectedValues<Value extends string>(selection: Selection<Value>): Value[] {
  if (selection.isMultiple) {
    return selection.value
  }
  return selection.value ? [selection.value] : []
}

export function toOptions(names: string[]): Option[] {
  return names.map(name => ({ value: name, label: name }))
}

interface SearchableOptionsProps<Value extends string> {
  options: Option<Value>[]
  renderOption: (option: Option<Value>) => ReactElement
  searchText: string
  onSearch: (searchText: string) => void
}

function SearchableOptions<Value extends string>(props: SearchableOptionsProps<Value>) {
  const { options, renderOption, searchText, onSearch } = props
  const { t } = useTranslation()
  return (
    <>
      <Column paddingX='lg' paddingY='xs'>
        <SearchField placeholder={t('actions.search')} value={searchText} onChange={onSearch} />
      </Column>
      <BottomSheetFlatList
        data={filterBySearchText(options, searchText, option =>
          joinDetails(option.label, option.description),
        )}
        keyExtractor={(option: Option<Value>) => option.value}
        renderItem={({ item }: { item: Option<Value> }) => renderOption(item)}
        ListEmptyComponent={<NoResultsState isCompact />}
        keyboardShouldPersistTaps='handled'
        windowSize={7}
      />
    </>
  )
}

export type OptionSheetProps<Value extends string> = SheetVisibility &
  Selection<Value> & {
    title: string
    options: Option<Value>[]
    /** Says what to do when `options` is empty. */
    emptyMessage?: string
    /** Replaces the Clear and Done buttons of a multiple selection. */
    footer?: ReactNode
    /** A footer button that closes the sheet, for adding a record that `options` lacks. */
    addAction?: { label: string; onPress: (searchText: string) => void }
  }

const needsSearch = (options: Option[]) => options.length > MAX_OPTIONS_WITHOUT_SEARCH

/** Unmounts with the sheet's content, which resets the search. */
function OptionSheetContent<Value extends string>(props: OptionSheetProps<Value>) {
  const { onClose, options, emptyMessage, addAction } = props
  const { t } = useTranslation()
  const [searchText, setSearchText] = useState('')
  const selectedValues = getSelectedValues(props)

  function selectValue(value: Value) {
    if (props.isMultiple) {
      props.onChange(toggleItem(props.value, value))
    } else {
      onClose()
      props.onChange(value)
    }
  }

  const renderOption = ({ value, label, description, leading, trailing }: Option<Value>) => (
    <ListRow
      key={value}
      title={label}
      subtitle={description}
      leading={leading}
      trailing={trailing}
      selection={{
        role: props.isMultiple ? 'checkbox' : 'radio',
        isSelected: selectedValues.includes(value),
      }}
      onPress={() => selectValue(value)}
    />
  )

  const addButton = addAction && (
    <Button
      label={addAction.label}
      icon='plus'
      variant='secondary'
      flex={1}
      onPress={() => {
        onClose()
        addAction.onPress(searchText.trim())
      }}
    />
  )
  const footer =
    props.footer ??
    addButton ??
    (props.isMultiple && (
      <>
        <Button
          label={t('actions.clear')}
          variant='secondary'
          flex={1}
          isDisabled={selectedValues.length === 0}
          onPress={() => props.onChange([])}
        />
        <Button label={t('actions.done')} flex={2} onPress={onClose} />
      </>
    ))

  return (
    <>
      {needsSearch(options) ? (
        <SearchableOptions
          options={options}
          renderOption={renderOption}
          searchText={searchText}
          onSearch={setSearchText}
        />
      ) : (
        options.map(renderOption)
      )}
      {options.length === 0 && (
        <EmptyState
          icon='inbox'
          tone='neutral'
          title={t('states.noOptionsTitle')}
          message={emptyMessage}
          isCompact
        />
      )}
      {!!footer && (
        <Row gap='md' paddingX='lg' paddingY='sm'>
          {footer}
        </Row>
      )}
    </>
  )
}

/** A single selection closes the sheet. A multiple selection applies each change at once. */
export function OptionSheet<Value extends string>(props: OptionSheetProps<Value>) {
  const { isOpen, onClose, title, options } = props
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} layout={needsSearch(options) ? 'tall' : 'rows'}>
      <OptionSheetContent {...props} />
    </Sheet>
  )
}
