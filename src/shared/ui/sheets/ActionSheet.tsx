import { IconTile } from '../display/Tiles'
import { showErrorToast } from '../feedback/toastStore'
import type { IconName } from '../Icon'
import { ListRow } from '../layout/ListRow'
import { Sheet, type SheetVisibility } from './Sheet'

export interface SheetAction {
  label: string
  description?: string
  icon: IconName
  isDestructive?: boolean
  onPress: () => unknown
}

interface ActionSheetProps extends SheetVisibility {
  title: string
  /** False entries are skipped. */
  actions: (SheetAction | false)[]
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  function selectAction(action: SheetAction) {
    sheetProps.onClose()
    Promise.resolve(action.onPress()).catch(showErrorToast)
  }

  return (
    <Sheet {...sheetProps} layout='rows'>
      {actions
        .filter(action => action !== false)
        .map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            titleColor={action.isDestructive ? 'error' : 'text'}
            subtitle={action.description}
            leading={<IconTile icon={action.icon} tone={action.isDestructive ? 'error' : 'primary'} />}
            onPress={() => selectAction(action)}
          />
        ))}
    </Sheet>
  )
}
