// Lays the page out at the deck's stage size and scales it to the web view.
{
  const stageWidth = Number(document.currentScript.dataset.stageWidth)
  const stageHeight = Number(document.currentScript.dataset.stageHeight)

  const viewport = Object.assign(document.createElement('meta'), {
    name: 'viewport',
    content: `width=${stageWidth}, minimum-scale=0.1`,
  })
  const stageStyle = document.createElement('style')
  document.head.append(viewport, stageStyle)

  // The scale is 1 where the viewport tag applies. An iPad in desktop mode ignores the tag.
  const fitStage = () => {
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
    for (const tag of document.querySelectorAll('meta[name="viewport" i]')) {
      tag.content = viewport.content
    }
    fitStage()
    window.addEventListener('resize', fitStage)
  })
}
