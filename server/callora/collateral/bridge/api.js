// Defines window.callora for the slide and window.calloraHost for the app.
{
  const PERSON_NAME_PATTERN = /^(?:((?:dr|prof|mr|mrs|ms)(?:\.|(?= ))) ?)?(.*?) ?(\S*)$/is

  const splitName = name => {
    const [, salutation = '', firstName, lastName] = name.match(PERSON_NAME_PATTERN)
    return { salutation, firstName, lastName }
  }

  const sendMessage = message => window.ReactNativeWebView.postMessage(JSON.stringify(message))

  let resolveContext
  const contextPromise = new Promise(resolve => {
    resolveContext = resolve
  })

  const interestStyle = document.head.appendChild(document.createElement('style'))
  const showInterests = interests => {
    const exceptions = interests.map(name => `:not([data-callora-interest="${CSS.escape(name)}" i])`)
    interestStyle.textContent = `[data-callora-interest]${exceptions.join('')} { display: none !important }`
  }
  showInterests([])

  let fieldValues = new Map()
  const fillFields = () => {
    for (const element of document.querySelectorAll('[data-callora-field]')) {
      const value = fieldValues.get(element.dataset.calloraField)
      if (value && element.textContent !== value) {
        element.textContent = value
      }
    }
  }
  // Fills the elements that the page adds later.
  const fieldObserver = new MutationObserver(fillFields)

  // A page starts hidden, because it may be preloaded off screen.
  let isVisible = false
  const visibilityListeners = []
  // A listener that throws does not affect the others.
  const notifyListener = (listener, value) => queueMicrotask(() => listener(value))

  // A page that navigates from its own swipe handler must not also move by the presenter's swipe.
  const sendNavigation = message => {
    window.calloraHost.cancelGesture()
    sendMessage(message)
  }

  window.calloraHost = {
    sendMessage,
    splitName,
    setVisibility(value) {
      if (value !== isVisible) {
        isVisible = value
        visibilityListeners.forEach(listener => notifyListener(listener, value))
      }
    },
    setContext(context) {
      const { salutation, firstName, lastName } = splitName(context.doctor?.name ?? '')
      fieldValues = new Map([
        ['doctor.name', context.doctor?.name],
        ['doctor.salutation', salutation],
        ['doctor.firstName', firstName],
        ['doctor.lastName', lastName],
        ['doctor.specialty', context.doctor?.specialty],
        ['doctor.clinic', context.doctor?.clinic],
        ['rep.name', context.rep?.name],
      ])
      fillFields()
      fieldObserver.observe(document.documentElement, { childList: true, subtree: true })
      showInterests(context.interests)
      resolveContext(context)
    },
  }

  window.callora = {
    getContext: () => contextPromise,
    addVisibilityListener(listener) {
      visibilityListeners.push(listener)
      if (isVisible) {
        notifyListener(listener, true)
      }
    },
    goToSlide: index => sendNavigation({ type: 'goToSlide', index: Number(index) }),
    goToSlideByName: name => sendNavigation({ type: 'goToSlideByName', name }),
    goToNextSlide: () => sendNavigation({ type: 'goToAdjacentSlide', direction: 'next' }),
    goToPreviousSlide: () => sendNavigation({ type: 'goToAdjacentSlide', direction: 'previous' }),
    openForm: formId => sendMessage({ type: 'openForm', formId }),
    saveAnswer: (question, answer) =>
      sendMessage({ type: 'saveAnswer', question, answers: [answer ?? []].flat().map(String) }),
  }

  document.addEventListener('DOMContentLoaded', () => sendMessage({ type: 'ready' }))
}
