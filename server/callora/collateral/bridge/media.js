// Pauses audio and video while the page is hidden, because a preloaded page would play them off screen.
{
  const pausedElements = new Set()
  let isVisible = false

  const pauseElement = element => {
    if (!element.paused) {
      element.pause()
      pausedElements.add(element)
    }
  }

  window.addEventListener('play', event => isVisible || pauseElement(event.target), true)

  window.callora.addVisibilityListener(value => {
    isVisible = value
    if (isVisible) {
      // An element whose source cannot be played reports that through its own error event.
      pausedElements.forEach(element => element.play().catch(() => undefined))
      pausedElements.clear()
    } else {
      document.querySelectorAll('audio, video').forEach(pauseElement)
    }
  })
}
