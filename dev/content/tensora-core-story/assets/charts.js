const PLOT_MARGIN = { top: 56, right: 42, bottom: 36, left: 52 }
const SERIES_COLORS = ['var(--accent)', 'var(--comparator)']
const LEGEND_PITCH = 210
const PERSON_SHAPE = '<circle cx="40" cy="22" r="20"/><path d="M6 116V82a34 34 0 0 1 68 0v34z"/>'

const parseNumbers = text => text.split(',').map(Number)

/** Replaces the `data` children of `figure`, one per series, with an SVG chart of the figure's size. */
function drawLineChart(figure) {
  const { clientWidth: width, clientHeight: height } = figure
  const { top, right, bottom, left } = PLOT_MARGIN
  const ticks = parseNumbers(figure.dataset.ticks)
  const labels = figure.dataset.labels.split(',')
  const getX = (index, count) => left + (index / (count - 1)) * (width - left - right)
  const getY = value => top + ((ticks.at(-1) - value) / (ticks.at(-1) - ticks[0])) * (height - top - bottom)

  const gridLines = ticks.map(
    tick => `<path d="M${left} ${getY(tick)}H${width - right}" stroke="var(--rule)" stroke-width="2"/>
      <text x="${left - 14}" y="${getY(tick) + 6}" text-anchor="end">${tick}</text>`,
  )
  const axisLabels = labels.map(
    (label, index) =>
      `<text x="${getX(index, labels.length)}" y="${height - 4}" text-anchor="middle">${label}</text>`,
  )
  const lines = [...figure.querySelectorAll('data')].map((series, seriesIndex) => {
    const values = parseNumbers(series.value)
    const points = values.map((value, index) => `${getX(index, values.length)} ${getY(value)}`)
    const color = SERIES_COLORS[seriesIndex]
    const legendX = left + seriesIndex * LEGEND_PITCH
    return `<path d="M${legendX} 14h28M${points.join('L')}" fill="none" stroke="${color}" stroke-width="7"
        stroke-linecap="round" stroke-linejoin="round"/>
      <circle cx="${width - right}" cy="${getY(values.at(-1))}" r="10" fill="${color}"/>
      <text x="${legendX + 42}" y="21" font-size="20">${series.textContent}</text>`
  })
  figure.innerHTML = `<svg width="${width}" height="${height}">
    ${[...gridLines, ...axisLabels, ...lines.reverse()].join('')}</svg>`
}

/** Draws ten people and highlights as many as `data-pictogram` says. */
function drawPictogram(figure) {
  const highlightedCount = Number(figure.dataset.pictogram)
  figure.innerHTML = Array.from({ length: 10 }, (_, index) => {
    const color = index < highlightedCount ? 'var(--accent)' : 'var(--rule)'
    return `<svg viewBox="0 0 80 116" fill="${color}">${PERSON_SHAPE}</svg>`
  }).join('')
}

// The size of a chart depends on the text around it.
window.addEventListener('load', async () => {
  await document.fonts.ready
  document.querySelectorAll('[data-line-chart]').forEach(drawLineChart)
  document.querySelectorAll('[data-pictogram]').forEach(drawPictogram)
})
