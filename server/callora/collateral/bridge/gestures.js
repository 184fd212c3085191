// Reports the swipes and taps that the page does not use, since the web view consumes all touches.
{
  // In screen points, which do not depend on the scale of the stage.
  const MIN_SWIPE_DISTANCE = 40
  const MAX_TAP_DISTANCE = 10
  // These elements use every gesture.
  const INPUT_SELECTOR = `input, select, textarea, audio, video[controls], [contenteditable],
    [draggable="true"], [role="slider"], [data-callora-interactive]`
  // These use only taps. Decks cover large areas of a slide with them.
  const BUTTON_SELECTOR = `a[href], button, label, summary, [onclick], [role="button"], [role="link"],
    [role="tab"]`
  const { sendMessage } = window.calloraHost

  const isInHorizontalScroller = element =>
    element !== document.documentElement &&
    ((element.scrollWidth > element.clientWidth && /auto|scroll/.test(getComputedStyle(element).overflowX)) ||
      isInHorizontalScroller(element.parentElement))

  // Rectangles in the CSS pixels of the stage, by the page's ID for them.
  const noSwipeRegions = new Map()

  const isInNoSwipeRegion = point => {
    const stage = document.documentElement
    const scale = stage.getBoundingClientRect().width / stage.offsetWidth
    const [stageX, stageY] = [point.clientX / scale, point.clientY / scale]
    return [...noSwipeRegions.values()].some(
      ({ x, y, width, height }) => stageX >= x && stageX <= x + width && stageY >= y && stageY <= y + height,
    )
  }

  // The gesture in progress, or null if it belongs to the page.
  let gesture = null

  const cancelGesture = () => {
    gesture = null
  }
  Object.assign(window.calloraHost, { noSwipeRegions, cancelGesture })

  const startGesture = (event, point) => {
    const isOnButton = event.target.closest(BUTTON_SELECTOR) !== null
    // Unlike a touch, a mouse drag inside a button ends in a click.
    const belongsToPage =
      event.touches?.length > 1 || event.target.closest(INPUT_SELECTOR) || (isOnButton && !event.touches)
    const canSwipe = !isInHorizontalScroller(event.target) && !isInNoSwipeRegion(point)
    gesture = belongsToPage ? null : { x: point.clientX, y: point.clientY, canSwipe, canTap: !isOnButton }
  }

  const measureGesture = point => ({
    deltaX: (point.clientX - gesture.x) * window.visualViewport.scale,
    deltaY: (point.clientY - gesture.y) * window.visualViewport.scale,
  })

  const reportSwipe = (event, point) => {
    if (!gesture?.canSwipe || event.defaultPrevented) {
      return
    }
    const { deltaX, deltaY } = measureGesture(point)
    if (Math.abs(deltaX) > Math.max(MIN_SWIPE_DISTANCE, 1.5 * Math.abs(deltaY))) {
      sendMessage({ type: 'swipe', direction: deltaX < 0 ? 'next' : 'previous' })
    }
  }

  const reportTap = event => {
    if (
      !gesture?.canTap ||
      !event.isTrusted ||
      event.defaultPrevented ||
      getComputedStyle(event.target).cursor === 'pointer'
    ) {
      return
    }
    const { deltaX, deltaY } = measureGesture(event)
    if (Math.hypot(deltaX, deltaY) < MAX_TAP_DISTANCE) {
      sendMessage({ type: 'tap' })
    }
  }

  const cancelHandledGesture = event => {
    if (event.defaultPrevented) {
      cancelGesture()
    }
  }

  // Pointer events are not used, because a web view cancels them once a touch moves.
  window.addEventListener('touchstart', event => startGesture(event, event.touches[0]), true)
  window.addEventListener('touchend', event => reportSwipe(event, event.changedTouches[0]))
  window.addEventListener('mousedown', event => startGesture(event, event), true)
  window.addEventListener('mouseup', event => reportSwipe(event, event))
  for (const type of ['touchstart', 'touchmove', 'mousedown']) {
    window.addEventListener(type, cancelHandledGesture)
  }
  // Dragging an image would suppress the event that ends the swipe.
  window.addEventListener('dragstart', event => gesture && event.preventDefault())
  window.addEventListener('click', reportTap)
  // iOS dispatches a click only inside an element that has a click listener.
  document.documentElement.addEventListener('click', () => {})
}
