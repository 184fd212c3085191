// Translates IQVIA OCE's CLMPlayer into the Callora API.
{
  const { callora, calloraHost } = window
  const ROOT_SEQUENCE_ID = 'main'
  const { pageName, slideFiles } = document.currentScript.dataset

  const getSequenceId = path => (path.includes('/') ? path.split('/')[0] : ROOT_SEQUENCE_ID)
  const isSameName = (left, right) => left.toLowerCase() === String(right).toLowerCase()

  // Each top-level directory is a sequence, whose ID is its name.
  const allSlides = JSON.parse(slideFiles).map((path, offset) => ({
    sequenceId: getSequenceId(path),
    name: path.split('/').pop(),
    index: offset + 1,
  }))
  const sequences = [...new Set(allSlides.map(slide => slide.sequenceId))].map(id => ({
    id,
    name: id,
    slides: allSlides.filter(slide => slide.sequenceId === id),
  }))
  const currentSequence = sequences.find(({ id }) => id === getSequenceId(pageName))
  calloraHost.oceSequences = sequences

  const goToSlide = slide => slide && callora.goToSlide(slide.index)
  const goToAdjacentSequence = offset =>
    goToSlide(sequences[sequences.indexOf(currentSequence) + offset]?.slides[0])

  const player = {
    gotoSlide(sequenceId, slideName) {
      const sequence = sequences.find(({ id }) => isSameName(id, sequenceId))
      // An unknown `sequenceId` can be the ID that the current sequence has in the company's CRM.
      const { slides } = sequence ?? currentSequence ?? sequences[0]
      goToSlide(slideName ? slides.find(({ name }) => isSameName(name, slideName)) : sequence?.slides[0])
    },
    goNextSequence: () => (sequences.length > 1 ? goToAdjacentSequence(1) : callora.goToNextSlide()),
    goPreviousSequence: () => (sequences.length > 1 ? goToAdjacentSequence(-1) : callora.goToPreviousSlide()),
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
