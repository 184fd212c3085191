import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import { createContext, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Keyboard, Platform } from 'react-native'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'
import { styled } from 'styled-components/native'
import { radius, spacing } from '@/shared/theme'
import { IconButton } from '../buttons/IconButton'
import { registerOpenSheet } from '../feedback/toastStore'
import { Column, Row } from '../layout/Stack'
import { Text } from '../Text'

const MAX_WIDTH = 560
const TALL_SNAP_POINTS = ['92%']
const ANIMATION_CONFIG = { duration: 220 }

/** True inside a sheet, where text inputs must cooperate with its keyboard handling. */
export const IsInSheetContext = createContext(false)

const Surface = styled.View`
  border-top-left-radius: ${radius.sheet}px;
  border-top-right-radius: ${radius.sheet}px;
  background-color: ${({ theme }) => theme.colors.card};
`

const HandleBar = styled.View`
  width: 36px;
  height: 4px;
  margin: ${spacing.sm}px auto;
  border-radius: ${radius.pill}px;
  background-color: ${({ theme }) => theme.colors.fieldBorder};
`

const TitleRow = styled(Row)`
  padding: 0 ${spacing.xs}px ${spacing.xs}px ${spacing.lg}px;
`

const Background = ({ style }: BottomSheetBackgroundProps) => <Surface style={style} />
const Handle = () => <HandleBar />

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation()
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('actions.dismiss')}
      accessibilityHint=''
    />
  )
}

export interface SheetVisibility {
  isOpen: boolean
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void
}

interface SheetProps extends SheetVisibility {
  title: string
  /** Keeps `title` for screen readers only. */
  hidesTitle?: boolean
  /**
   * `padded` and `rows` fit their content and scroll when it overflows; `rows` has no gutter.
   * `tall` has a fixed height, for content that holds its own `BottomSheetFlatList`.
   */
  layout?: 'padded' | 'rows' | 'tall'
  /** Mounted only while the sheet is visible, in a portal that has the app's contexts but not the screen's. */
  children: ReactNode
}

/** Reads the inset inside the portal, because it is zero in the tab that declares the sheet. */
function BottomSpacer() {
  return <Column style={{ height: useSafeAreaInsets().bottom + spacing.md }} />
}

function SheetModal(props: SheetProps & { onOpened: () => void }) {
  const { isOpen, onClose, onOpened, title, hidesTitle, layout = 'padded', children } = props
  const { t } = useTranslation()
  const modalRef = useRef<BottomSheetModal>(null)
  const isPresented = useRef(false)
  const insets = useSafeAreaInsets()
  const marginHorizontal = Math.max(0, (useSafeAreaFrame().width - MAX_WIDTH) / 2)
  const isTall = layout === 'tall'

  useEffect(() => {
    if (isOpen) {
      const modal = modalRef.current
      Keyboard.dismiss()
      modal?.present()
      isPresented.current = true
      // Also runs on unmount, where a modal that has not started to open would leave its portal mounted.
      return () => {
        if (isPresented.current) {
          isPresented.current = false
          modal?.dismiss()
        }
      }
    }
  }, [isOpen])

  useEffect(() => (isOpen ? registerOpenSheet() : undefined), [isOpen])

  const handleBackPress = useEffectEvent(() => {
    onClose()
    return true
  })
  useEffect(() => {
    if (isOpen && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress)
      return () => subscription.remove()
    }
  }, [isOpen])

  function handleDismiss() {
    // The modal has just reset its status, so a pending render would mount its portal again, permanently.
    modalRef.current?.dismiss()
    if (isPresented.current) {
      isPresented.current = false
      onClose()
    }
  }

  const content = (
    <IsInSheetContext value>
      <Column
        role='dialog'
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        flex={isTall ? 1 : undefined}
      >
        {!hidesTitle && (
          <TitleRow>
            <Column flex={1} paddingY='sm'>
              <Text role='heading' variant='heading'>
                {title}
              </Text>
            </Column>
            <IconButton icon='x' color='textSecondary' label={t('actions.close')} onPress={onClose} />
          </TitleRow>
        )}
        {layout === 'padded' ? (
          <Column gap='md' paddingX='lg'>
            {children}
          </Column>
        ) : (
          children
        )}
        <BottomSpacer />
      </Column>
    </IsInSheetContext>
  )

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior='push'
      animationConfigs={ANIMATION_CONFIG}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      topInset={insets.top + spacing.sm}
      keyboardBlurBehavior='restore'
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal }}
      onChange={index => index >= 0 && onOpened()}
      onDismiss={handleDismiss}
    >
      {isTall ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps='handled'>{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  )
}

/** Unmounts a modal that is closed while it opens, because `BottomSheetModal` ignores `dismiss` until it moves. */
function CancelableSheetModal(props: SheetProps) {
  const [hasOpened, setHasOpened] = useState(false)
  return (props.isOpen || hasOpened) && <SheetModal {...props} onOpened={() => setHasOpened(true)} />
}

/** Mounts a new modal for each opening, because `BottomSheetModal` ignores `present` while it closes. */
export function Sheet(props: SheetProps) {
  const [{ wasOpen, openCount }, setHistory] = useState({ wasOpen: false, openCount: 0 })
  if (props.isOpen !== wasOpen) {
    setHistory({ wasOpen: props.isOpen, openCount: props.isOpen ? openCount + 1 : openCount })
  }
  return openCount > 0 && <CancelableSheetModal key={openCount} {...props} />
}
