// Reports the swipes and taps that the page does not use, since the web view consumes all touches.
{
  // In screen points, which do not depend on the scale of the stage.
  const MIN_SWIPE_DISTANCE = 40
  const MAX_TAP_DISTANCE = 10
  const INTERACTIVE_SELECTOR = `a[href], button, input, select, textarea, label, summary, audio,
    video[controls], [contenteditable], [onclick], [draggable="true"], [role="button"], [role="link"],
    [role="slider"], [role="tab"], [data-callora-interactive]`
  const { sendMessage } = window.calloraHost

  const isInteractive = element => element.closest(INTERACTIVE_SELECTOR) !== null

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
    const belongsToPage = event.touches?.length > 1 || isInteractive(event.target)
    const canSwipe = !isInHorizontalScroller(event.target) && !isInNoSwipeRegion(point)
    gesture = belongsToPage ? null : { x: point.clientX, y: point.clientY, canSwipe }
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
      !gesture ||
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
