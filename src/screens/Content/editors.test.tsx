import { fireEventAsync, screen, userEvent } from '@testing-library/react-native'
import { buildWorkingCopy, buildWorkingCopySlide, createAdminApp } from '@test/createAdminApp'
import { ApiError } from '@/shared/api'

const HOTSPOT = { x: 0.5, y: 0.5, w: 0.2, h: 0.2, targetIndex: 2 }

const pressControl = async (name, role = 'button') => userEvent.press(await screen.findByRole(role, { name }))
const typeText = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text)

/** Opens `screenName` for an item with `fields` and returns the mock that receives its edits. */
async function openEditor(screenName, fields?) {
  const item = buildWorkingCopy(fields)
  const { renderScreen, sendRequest } = await createAdminApp([item])
  await renderScreen(screenName, { collateralId: item.id, slideIndex: 1 })
  return sendRequest
}

const getRequestBody = sendRequest => sendRequest.mock.lastCall[0].data

describe('details', () => {
  test('the input of a failed save is sent by the next save', async () => {
    const sendRequest = await openEditor('ContentDetails')
    sendRequest.mockRejectedValueOnce(new ApiError({ code: 'network_error', message: '' }))
    await typeText('Approval code', 'TEN-7')
    await pressControl('Save details')
    await screen.findByText(/could not reach the server/)

    await pressControl('Save details')

    expect(sendRequest.mock.calls.map(([{ data }]) => data.approvalCode)).toEqual(['TEN-7', 'TEN-7'])
  })

  test('saving unchanged details sends no request', async () => {
    const sendRequest = await openEditor('ContentDetails')

    await pressControl('Save details')

    expect(sendRequest).not.toHaveBeenCalled()
  })

  test('new tags are added once to the selected tags', async () => {
    const sendRequest = await openEditor('ContentDetails', { tags: ['Dosing'] })
    await typeText('New tags', ' Launch, Dosing,, Winter ')

    await pressControl('Save details')

    expect(getRequestBody(sendRequest).tags).toEqual(['Dosing', 'Launch', 'Winter'])
  })

  test('a past expiry date is a field error', async () => {
    await openEditor('ContentDetails', { expiryDate: '2020-01-01' })

    await pressControl('Save details')

    expect(await screen.findByText(/This date has passed/)).toBeOnTheScreen()
  })

  test('the expiry date can be removed', async () => {
    const sendRequest = await openEditor('ContentDetails', { expiryDate: '2020-01-01' })
    await pressControl('Remove expiry date')

    await pressControl('Save details')

    expect(getRequestBody(sendRequest).expiryDate).toBeNull()
  })
})

describe('slide', () => {
  const slides = [buildWorkingCopySlide({ hotspots: [HOTSPOT] }), buildWorkingCopySlide({ index: 2 })]

  test('the title and topics are saved', async () => {
    const sendRequest = await openEditor('SlideEditor', {
      slides: [buildWorkingCopySlide({ topics: ['Dosing', 'Safety'] })],
    })
    await typeText('Slide title', 'Titration')
    await pressControl(/Topics/)
    await pressControl('Safety', 'checkbox')
    await pressControl('Done')

    await pressControl('Save slide')

    expect(getRequestBody(sendRequest)).toMatchObject({ title: 'Titration', topics: ['Dosing'] })
  })

  test('a hotspot can be added and positioned without gestures', async () => {
    const sendRequest = await openEditor('SlideEditor')
    await pressControl('Add hotspot')
    await pressControl(/Slide 2/, 'radio')
    await typeText('Left %', '10')

    await pressControl('Save slide')

    expect(getRequestBody(sendRequest).hotspots).toMatchObject([{ x: 0.1, targetIndex: 2 }])
  })

  test('a hotspot requires a target', async () => {
    await openEditor('SlideEditor', {
      slides: [buildWorkingCopySlide({ hotspots: [{ ...HOTSPOT, targetIndex: null }] })],
    })

    await pressControl('Save slide')

    expect(await screen.findByText('Choose what hotspot 1 opens.')).toBeOnTheScreen()
  })

  test('a hotspot must be inside the slide', async () => {
    await openEditor('SlideEditor', { slides })
    await pressControl(/Hotspot 1/)
    await typeText('Width %', '60')

    await pressControl('Save slide')

    expect(await screen.findByText('Hotspot 1 goes past the edge of the slide.')).toBeOnTheScreen()
  })

  test('a hotspot can be deleted', async () => {
    const sendRequest = await openEditor('SlideEditor', { slides })
    await pressControl(/Hotspot 1/)
    await pressControl('Delete hotspot')

    await pressControl('Save slide')

    expect(getRequestBody(sendRequest).hotspots).toEqual([])
  })
})

describe('form', () => {
  const choiceField = { kind: 'singleChoice', question: 'Dose?', options: ['Low', 'Medium', 'High'] }
  const ratingField = { kind: 'rating', question: 'Useful?', options: [] }
  const slides = [buildWorkingCopySlide({ kind: 'form', formFields: [choiceField, ratingField] })]

  test('a moved question keeps its options', async () => {
    const sendRequest = await openEditor('FormBuilder', { slides })
    await pressControl('Move question 1 down')

    await pressControl('Save form')

    expect(getRequestBody(sendRequest).fields).toEqual([ratingField, choiceField])
  })

  test('an option can be removed', async () => {
    const sendRequest = await openEditor('FormBuilder', { slides })
    await pressControl('Remove option 2')

    await pressControl('Save form')

    expect(getRequestBody(sendRequest).fields[0].options).toEqual(['Low', 'High'])
  })
})
