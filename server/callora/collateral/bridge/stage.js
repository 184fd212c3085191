// Lays the page out at the deck's stage size and scales it to the web view.
{
  const stageWidth = Number(document.currentScript.dataset.stageWidth)
  const stageHeight = Number(document.currentScript.dataset.stageHeight)

  // A page that sizes itself from the window would otherwise be scaled twice.
  Object.assign(window, { innerWidth: stageWidth, innerHeight: stageHeight })

  const stageStyle = document.createElement('style')
  document.head.append(
    Object.assign(document.createElement('meta'), { name: 'viewport', content: `width=${stageWidth}` }),
    stageStyle,
  )

  // Includes the page's own tags. An explicit scale makes the web view fit the stage after a resize.
  // The scale is fixed because the app zooms the web view together with its hotspots.
  const updateViewportTags = () => {
    const scale = Math.round(window.visualViewport.width * window.visualViewport.scale) / stageWidth
    for (const tag of document.querySelectorAll('meta[name="viewport" i]')) {
      tag.content = `width=${stageWidth}, initial-scale=${scale}, minimum-scale=${scale}, maximum-scale=${scale}`
    }
  }

  // The transform's scale is 1 unless the web view ignores the viewport tag. It does not scale vw or vh.
  const fitStage = () => {
    updateViewportTags()
    const viewportElement = document.compatMode === 'BackCompat' ? document.body : document.documentElement
    stageStyle.textContent = `html {
      width: ${stageWidth}px !important;
      height: ${stageHeight}px !important;
      overflow: hidden;
      transform: scale(${viewportElement.clientWidth / stageWidth});
      transform-origin: 0 0;
      -webkit-text-size-adjust: 100%;
      -webkit-user-select: none;
      user-select: none;
    }`
  }

  document.addEventListener('DOMContentLoaded', () => {
    fitStage()
    window.addEventListener('resize', fitStage)
  })
}
