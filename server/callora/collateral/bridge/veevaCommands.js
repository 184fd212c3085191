// Translates Veeva's commands into the Callora API. processing/vendor_calls.py lists the same ones.
{
  const { callora, calloraHost } = window
  // The app refuses a saveAnswer message over either limit.
  const MAX_TEXT_LENGTH = 4000
  const MAX_ANSWER_COUNT = 50
  const TRACKED_ELEMENT_ANSWER = 'Selected'

  const normalizeApiName = name => name.trim().toLowerCase().replace(/_vod__c$/, '')

  const getAccountFields = ({ name, specialty }) => {
    const { salutation, firstName: firstname, lastName: lastname } = calloraHost.splitName(name)
    return { name, formatted_name: name, salutation, firstname, lastname, specialty_1: specialty }
  }

  const readField = async (objectName, request) => {
    const fieldName = request.match(/fieldName\(\s*(\w+)/)?.[1] ?? ''
    const { doctor, rep } = await callora.getContext()
    const objects = { account: doctor && getAccountFields(doctor), user: rep }
    const value = objects[normalizeApiName(objectName)]?.[normalizeApiName(fieldName)]
    if (typeof value !== 'string') {
      throw new Error(`Field ${objectName}.${fieldName} is not available`)
    }
    return { [objectName]: { [fieldName]: value } }
  }

  // The clickstream records that this page has saved, by object ID.
  const records = new Map()

  // An ID ends with its question, so that a later page can update the record.
  const createObjectId = question => `${Date.now()}-${records.size}:${question}`
  const parseObjectId = objectId => ({ question: String(objectId).match(/^\d+-\d+:(.+)$/s)?.[1] })

  const formatText = value => String(value ?? '').trim()
  const getQuestion = record =>
    formatText(record.question || record.track_element_description || record.track_element_id)
  const getAnswer = record => formatText(record.answer) || (record.question ? '' : TRACKED_ELEMENT_ANSWER)

  const saveAnswers = question => {
    const answers = [...records.values()].filter(record => getQuestion(record) === question).map(getAnswer)
    callora.saveAnswer(question, [...new Set(answers)].slice(-MAX_ANSWER_COUNT))
  }

  const parseValues = request => {
    const values = JSON.parse(request.match(/value\(\s*(\{.*\})\s*\)/s)?.[1] ?? '{}')
    return Object.fromEntries(Object.entries(values).map(([name, value]) => [normalizeApiName(name), value]))
  }

  const saveRecord = (objectName, request) => {
    if (normalizeApiName(objectName) !== 'call_clickstream') {
      throw new Error(`Object ${objectName} is not writable`)
    }
    const { idnumber: existingId, ...values } = parseValues(request)
    const previousRecord = existingId ? (records.get(existingId) ?? parseObjectId(existingId)) : {}
    const record = { ...previousRecord, ...values }
    const question = getQuestion(record)
    if (!question || Math.max(question.length, getAnswer(record).length) > MAX_TEXT_LENGTH) {
      throw new Error(`Expected a question or a description, and at most ${MAX_TEXT_LENGTH} characters`)
    }
    const objectId = existingId || createObjectId(question)
    records.set(objectId, record)
    const previousQuestion = getQuestion(previousRecord)
    if (previousQuestion && previousQuestion !== question) {
      saveAnswers(previousQuestion)
    }
    // An empty answer deletes the stored one, so it is sent only if the request sets it.
    if (getAnswer(record) || 'answer' in values) {
      saveAnswers(question)
    }
    return { objectId }
  }

  // The app unloads the page when it navigates, so the requests of the current task are sent first.
  const deferNavigation = navigate => {
    calloraHost.cancelGesture()
    setTimeout(navigate)
  }

  // Each receives the first argument and the whole request, and returns the fields of the reply or throws.
  calloraHost.veevaCommands = new Map([
    ['gotoSlide', name => deferNavigation(() => callora.goToSlideByName(name.replace(/\.zip$/i, '')))],
    ['nextSlide', () => deferNavigation(callora.goToNextSlide)],
    ['prevSlide', () => deferNavigation(callora.goToPreviousSlide)],
    ['getDataForObject', readField],
    ['getDataForObjectV2', readField],
    ['saveObject', saveRecord],
    ['saveObjectV2', saveRecord],
  ])
}
