const METERS_PER_DEGREE = 111_195

/** The preview's default position. */
export const ORIGIN = { lat: 12.9784, lng: 77.6408 }

/** Returns the coordinates `distanceM` north of `ORIGIN`. */
export const getCoordinatesAt = (distanceM: number) => ({
  lat: ORIGIN.lat + distanceM / METERS_PER_DEGREE,
  lng: ORIGIN.lng,
})

/** Returns a fresh, accurate position `distanceM` north of `ORIGIN`. */
export const getPositionAt = (distanceM: number, fields = {}) => ({
  ...getCoordinatesAt(distanceM),
  accuracyM: 10,
  timestamp: Date.now(),
  ...fields,
})
