import { useRef, type ChangeEvent } from 'react'
import { useStore } from 'zustand'
import { z } from 'zod'
import type { ColorScheme, Coordinates, MapHandle, MapMarker } from '@/shared/services'
import { DEFAULT_POSITION, deviceStore, type SimulatedPosition } from '../device/deviceStore'
import { MapView } from '../map/MapView'
import { ActionButton, OptionGroup, Section, type Option } from './controls'

type ReceiverState = 'on' | 'noFix' | 'off'

const REGION_SIZE = { latDelta: 0.012, lngDelta: 0.012 }
const ACCURACY_COLORS = { strokeColor: '#1A73E866', fillColor: '#1A73E822' }
const POSITION_MARKER: Omit<MapMarker, keyof Coordinates> = {
  id: 'position',
  accessibilityLabel: 'Device position',
  anchor: 'center',
  content: <span className='position-dot' />,
}

const RECEIVER_OPTIONS: Option<ReceiverState>[] = [
  { value: 'on', label: 'On' },
  { value: 'noFix', label: 'No signal' },
  { value: 'off', label: 'Off' },
]
const ACCURACY_OPTIONS: Option<number>[] = [
  { value: 10, label: '10 m' },
  { value: 150, label: '150 m' },
  { value: 2000, label: '2 km' },
]
const AGE_OPTIONS: Option<number>[] = [
  { value: 0, label: 'Fresh' },
  { value: 300_000, label: '5 min' },
  { value: 3_600_000, label: '1 hour' },
]

const coordinatePairSchema = z.tuple([z.number().min(-90).max(90), z.number().min(-180).max(180)])

function parseCoordinates(text: string): Coordinates | undefined {
  const { data } = coordinatePairSchema.safeParse(text.split(',').map(part => parseFloat(part)))
  return data && { lat: data[0], lng: data[1] }
}

function validateCoordinates({ target }: ChangeEvent<HTMLInputElement>): void {
  target.setCustomValidity(
    parseCoordinates(target.value) ? '' : 'Enter a latitude and a longitude, such as 12.9784, 77.6408.',
  )
}

function updatePosition(changes: Partial<SimulatedPosition>): void {
  deviceStore.setState(({ position }) => ({
    isLocationEnabled: true,
    position: { ...DEFAULT_POSITION, ...position, ...changes },
  }))
}

function setReceiverState(state: ReceiverState): void {
  deviceStore.setState(({ position }) => ({
    isLocationEnabled: state !== 'off',
    position: state === 'noFix' ? null : (position ?? DEFAULT_POSITION),
  }))
}

export function PositionSection({ colorScheme }: { colorScheme: ColorScheme }) {
  const { position, isLocationEnabled } = useStore(deviceStore)
  const mapRef = useRef<MapHandle>(null)
  const enabledState = position ? 'on' : 'noFix'
  const reading = isLocationEnabled ? position : null
  const coordinatesText = position ? `${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}` : ''

  function moveDevice(coordinates: Coordinates) {
    updatePosition(coordinates)
    mapRef.current?.animateToRegion({ ...coordinates, ...REGION_SIZE })
  }

  return (
    <Section
      title='Position'
      action={<ActionButton icon='crosshair' label='Reset' onClick={() => moveDevice(DEFAULT_POSITION)} />}
    >
      <div className='position-map'>
        <MapView
          ref={mapRef}
          initialRegion={{ ...(position ?? DEFAULT_POSITION), ...REGION_SIZE }}
          colorScheme={colorScheme}
          markers={reading ? [{ ...POSITION_MARKER, ...reading }] : []}
          circles={
            reading ? [{ id: 'accuracy', radiusM: reading.accuracyM, ...ACCURACY_COLORS, ...reading }] : []
          }
          onPress={updatePosition}
        />
        <small>Click to move the device</small>
      </div>
      <form
        className='input-row'
        action={formData => moveDevice(parseCoordinates(String(formData.get('coordinates')))!)}
      >
        <input
          key={coordinatesText}
          name='coordinates'
          aria-label='Latitude, longitude'
          placeholder='Latitude, longitude'
          defaultValue={coordinatesText}
          required
          onChange={validateCoordinates}
        />
        <button>Move</button>
      </form>
      <OptionGroup
        label='GPS'
        options={RECEIVER_OPTIONS}
        value={isLocationEnabled ? enabledState : 'off'}
        onChange={setReceiverState}
      />
      <OptionGroup
        label='Accuracy'
        options={ACCURACY_OPTIONS}
        value={(position ?? DEFAULT_POSITION).accuracyM}
        onChange={accuracyM => updatePosition({ accuracyM })}
      />
      <OptionGroup
        label='Age'
        options={AGE_OPTIONS}
        value={(position ?? DEFAULT_POSITION).ageMs}
        onChange={ageMs => updatePosition({ ageMs })}
      />
    </Section>
  )
}
