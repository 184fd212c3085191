import '@test/native'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import NativeWebView from 'react-native-webview'
import { WebView } from './WebView'

function renderWebView(props = {}) {
  render(<WebView uri='file:///deck/1.html' readAccessUri='file:///deck' {...props} />)
  return screen.getByTestId('WebView')
}

test('loads the package without giving its scripts file access', () => {
  expect(renderWebView().props).toMatchObject({
    allowFileAccess: true,
    allowingReadAccessToURL: 'file:///deck',
    allowFileAccessFromFileURLs: false,
    allowUniversalAccessFromFileURLs: false,
  })
})

test('lets a page play video without a tap', () => {
  expect(renderWebView().props.mediaPlaybackRequiresUserAction).toBe(false)
})

test('applies the viewport tag on an iPad', () => {
  expect(renderWebView().props.contentMode).toBe('mobile')
})

test('lets shouldLoadUrl decide on every origin', () => {
  const { props } = renderWebView({ shouldLoadUrl: url => url.startsWith('file:') })

  expect(props.originWhitelist).toEqual(['*'])
  expect(props.onShouldStartLoadWithRequest({ url: 'https://callora.invalid' })).toBe(false)
  expect(props.onShouldStartLoadWithRequest({ url: 'file:///deck/2.html' })).toBe(true)
})

test('reports the text of a message', () => {
  const onMessage = jest.fn()

  fireEvent(renderWebView({ onMessage }), 'message', { nativeEvent: { data: '{}' } })

  expect(onMessage).toHaveBeenCalledWith('{}')
})

test.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'reports %s as an error',
  eventName => {
    const onError = jest.fn()

    fireEvent(renderWebView({ onError }), eventName)

    expect(onError).toHaveBeenCalled()
  },
)

test('executes a script with a serializable completion value', () => {
  const ref = createRef()
  renderWebView({ ref })

  ref.current.executeScript('setContext();')

  expect(NativeWebView.injectJavaScript).toHaveBeenCalledWith('setContext();\ntrue;')
})
