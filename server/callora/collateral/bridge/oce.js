// Translates IQVIA OCE's CLMPlayer into the Callora API.
{
  const { callora, calloraHost } = window

  const player = {
    gotoSlide: (_sequence, slideName) => callora.goToSlideByName(slideName),
    goNextSequence: callora.goToNextSlide,
    goPreviousSequence: callora.goToPreviousSlide,
    defineNoSwipeRegion(regionId, ...bounds) {
      const [x, y, width, height] = bounds.map(parseFloat)
      calloraHost.noSwipeRegions.set(regionId, { x, y, width, height })
    },
    destroyNoSwipeRegion(regionId) {
      calloraHost.noSwipeRegions.delete(regionId)
    },
    registerEventListener(eventName, listener) {
      callora.addVisibilityListener(isVisible => {
        if (eventName.toLowerCase() === (isVisible ? 'viewappearing' : 'viewdisappearing')) {
          listener()
        }
      })
    },
  }

  // An unsupported method does nothing, so that the rest of the calling script still runs.
  window.CLMPlayer = new Proxy(player, { get: (methods, name) => methods[name] ?? (() => undefined) })
}
