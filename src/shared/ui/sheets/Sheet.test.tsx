// Runs the library's real modal and portal. Only the animated view inside them is a mock.
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { act, render, screen } from '@testing-library/react-native'
import { useLayoutEffect } from 'react'
import { ThemeProvider } from 'styled-components/native'
import '@/shared/i18n'
import { themes } from '@/shared/theme'
import { useToastStore } from '../feedback/toastStore'
import { Text } from '../Text'
import { Sheet } from './Sheet'

const mockAnimatedSheet = jest.fn(({ children }) => children)

jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetScrollView: require('react-native').ScrollView,
}))
jest.mock('@gorhom/bottom-sheet/src/components/bottomSheet', () => props => mockAnimatedSheet(props))

const finishOpening = () => mockAnimatedSheet.mock.lastCall[0].onChange(0)
const finishClosing = () => mockAnimatedSheet.mock.lastCall[0].onClose()

/** `onCommit` runs after a render is committed and before its passive effects. */
function Owner({ isOpen, onClose = jest.fn(), onCommit = jest.fn() }) {
  useLayoutEffect(() => {
    onCommit()
  })
  return (
    <ThemeProvider theme={themes.light}>
      <BottomSheetModalProvider>
        <Sheet isOpen={isOpen} onClose={onClose} title='Sort'>
          <Text>Nearest</Text>
        </Sheet>
      </BottomSheetModalProvider>
    </ThemeProvider>
  )
}

async function renderOpenSheet(props = {}) {
  render(<Owner isOpen {...props} />)
  await screen.findByText('Nearest')
  act(finishOpening)
}

test('a sheet stays closed when its owner renders at the end of the closing animation', async () => {
  await renderOpenSheet()
  screen.rerender(<Owner isOpen={false} />)

  screen.rerender(<Owner isOpen={false} onCommit={finishClosing} />)

  expect(screen.queryByText('Nearest')).toBeNull()
})

test('a sheet that is closed while it opens is removed', async () => {
  render(<Owner isOpen />)
  await screen.findByText('Nearest')

  screen.rerender(<Owner isOpen={false} />)

  expect(screen.queryByText('Nearest')).toBeNull()
})

test('a dismissal by the user calls onClose', async () => {
  const onClose = jest.fn()
  await renderOpenSheet({ onClose })

  act(finishClosing)

  expect(onClose).toHaveBeenCalledTimes(1)
})

test('an open sheet registers with the toasts', async () => {
  await renderOpenSheet()

  expect(useToastStore.getState().openSheetCount).toBe(1)
})
