import '@test/native'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { View } from 'react-native'
import NativeMapView from 'react-native-maps'
import { mapStyles } from './mapStyles'
import { MapView } from './MapView'

const region = { lat: 12, lng: 77, latDelta: 1, lngDelta: 2 }
const nativeRegion = { latitude: 12, longitude: 77, latitudeDelta: 1, longitudeDelta: 2 }
const coordinate = { latitude: 12, longitude: 77 }
const marker = { id: '1', lat: 12, lng: 77, anchor: 'bottom', accessibilityLabel: 'Rao', content: <View /> }

function renderMap(props) {
  render(<MapView initialRegion={region} colorScheme='light' markers={[]} {...props} />)
  return screen.getByTestId('MapView')
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('applies the dark style to the Google map', () => {
  expect(renderMap({ colorScheme: 'dark' }).props).toMatchObject({
    provider: 'google',
    customMapStyle: mapStyles.dark,
  })
})

test.each(['mapReady', 'regionChangeComplete'])('reports the region on %s', eventName => {
  const onRegionChange = jest.fn()

  fireEvent(renderMap({ onRegionChange }), eventName, nativeRegion)

  expect(onRegionChange).toHaveBeenCalledWith(region)
})

test('defers an animation until the map is ready', () => {
  const ref = createRef()
  const map = renderMap({ ref })

  ref.current.animateToRegion(region)
  expect(NativeMapView.animateToRegion).not.toHaveBeenCalled()

  fireEvent(map, 'mapReady')
  expect(NativeMapView.animateToRegion).toHaveBeenCalledWith(nativeRegion)
})

test('stops rasterizing a marker after it has rendered', () => {
  fireEvent(renderMap({ markers: [marker] }), 'mapReady')

  act(() => jest.runOnlyPendingTimers())

  expect(screen.getByTestId('Marker')).toHaveProp('tracksViewChanges', false)
})

test('passes the zIndex of a marker to the native map', () => {
  fireEvent(renderMap({ markers: [{ ...marker, zIndex: 2 }] }), 'mapReady')

  expect(screen.getByTestId('Marker')).toHaveProp('zIndex', 2)
})

test('draws a circle with its radius in meters', () => {
  renderMap({ circles: [{ id: '1', lat: 12, lng: 77, radiusM: 300 }] })

  expect(screen.getByTestId('Circle').props).toMatchObject({ center: coordinate, radius: 300 })
})

test.each(['press', 'poiClick'])('reports the coordinates of %s', eventName => {
  const onPress = jest.fn()

  fireEvent(renderMap({ onPress }), eventName, { nativeEvent: { coordinate } })

  expect(onPress).toHaveBeenCalledWith({ lat: 12, lng: 77 })
})

test('does not report a tap on a marker as a tap on the map', () => {
  const onPress = jest.fn()

  fireEvent(renderMap({ onPress }), 'press', { nativeEvent: { coordinate, action: 'marker-press' } })

  expect(onPress).not.toHaveBeenCalled()
})
