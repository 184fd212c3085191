import { describeCheckIn, evaluateCheckIn } from './checkIn'

const METERS_PER_DEGREE = 111_195
const CLINIC = { lat: 12, lng: 77 }

const createPosition = (distanceM, accuracyM, origin = CLINIC) => ({
  lat: origin.lat + distanceM / METERS_PER_DEGREE,
  lng: origin.lng,
  accuracyM,
  timestamp: 0,
})

test.each([
  [40, 10, false],
  [300, 0, false],
  [301, 0, true],
  [1200, 150, true],
  [320, 80, null],
  [280, 80, null],
  [10_000, 3000, null],
])(
  'a position %d m away and accurate to %d m sets offLocation to %s',
  (distanceM, accuracyM, offLocation) => {
    expect(evaluateCheckIn(createPosition(distanceM, accuracyM), CLINIC)).toMatchObject({
      distanceM,
      accuracyM,
      offLocation,
    })
  },
)

test.each([
  { lat: 0, lng: 32 },
  { lat: 51, lng: 0 },
])('a doctor at latitude $lat and longitude $lng counts as tagged', doctor => {
  expect(evaluateCheckIn(createPosition(900, 10, doctor), doctor).offLocation).toBe(true)
})

test('a check-in with an untagged doctor keeps the position without a distance', () => {
  const checkIn = evaluateCheckIn(createPosition(0, 10), { lat: null, lng: null })

  expect(checkIn).toEqual({ ...CLINIC, accuracyM: 10, distanceM: null, offLocation: null })
})

test('a coarse position reads as not confirmed', () => {
  expect(describeCheckIn(evaluateCheckIn(createPosition(0, 3000), CLINIC)).label).toBe(
    'Location not confirmed',
  )
})
