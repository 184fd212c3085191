import '@test/native'
import { render, screen } from '@testing-library/react-native'
import { PdfView } from './PdfView'

beforeEach(() => render(<PdfView uri='file:///document.pdf' page={2} onError={jest.fn()} />))

test('displays only the requested page', () => {
  expect(screen.getByTestId('Pdf').props).toMatchObject({ page: 2, horizontal: true, enablePaging: true })
})

test('leaves all gestures to its parent', () => {
  expect(screen.root).toHaveProp('pointerEvents', 'none')
})
