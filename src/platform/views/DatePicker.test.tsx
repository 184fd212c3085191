import { setPlatform } from '@test/native'
import '@/shared/i18n'
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native'
import { ThemeProvider } from 'styled-components/native'
import { themes } from '@/shared/theme'
import { DatePicker } from './DatePicker'

const onSelect = jest.fn()

function createPicker(props = {}) {
  return (
    <ThemeProvider theme={themes.light}>
      <DatePicker value='2027-03-10' onSelect={onSelect} onDismiss={jest.fn()} {...props} />
    </ThemeProvider>
  )
}

describe('iOS', () => {
  test('selects the preselected date on confirmation', async () => {
    render(createPicker())

    await userEvent.press(screen.getByRole('button', { name: 'Done' }))

    expect(onSelect).toHaveBeenCalledWith('2027-03-10')
  })

  test('selects only the confirmed date', async () => {
    render(createPicker())

    fireEvent(screen.getByTestId('DateTimePicker'), 'valueChange', {}, new Date(2027, 3, 10))
    fireEvent(screen.getByTestId('DateTimePicker'), 'valueChange', {}, new Date(2027, 3, 12))
    await userEvent.press(screen.getByRole('button', { name: 'Done' }))

    expect(onSelect.mock.calls).toEqual([['2027-04-12']])
  })
})

describe('Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0]

  beforeEach(() => setPlatform('android'))

  test('includes both limits as whole local days', () => {
    render(createPicker({ minimumDate: '2027-03-01', maximumDate: '2027-03-31' }))

    expect(getDialogOptions()).toMatchObject({
      minimumDate: new Date(2027, 2, 1),
      maximumDate: new Date(2027, 2, 31, 23, 59, 59, 999),
    })
  })

  test('selects the local date', () => {
    render(createPicker())

    getDialogOptions().onValueChange({}, new Date(2027, 2, 12, 23, 30))

    expect(onSelect).toHaveBeenCalledWith('2027-03-12')
  })

  test('does not reset the dialog when the parent renders', () => {
    render(createPicker())

    screen.rerender(createPicker({ onSelect: jest.fn() }))

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
  })

  test('closes the dialog on unmount', () => {
    render(createPicker()).unmount()

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date')
  })
})
