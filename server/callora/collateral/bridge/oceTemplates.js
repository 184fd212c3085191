// Renders an OCE page as a Mustache template. processing/oce_templates.py lists the same variables.
{
  const { callora, calloraHost } = window
  const CONTEXT_PARAMETER = 'calloraContext'
  // Matches a section with its body, an unescaped variable or an escaped variable.
  const TAG_PATTERN = /\{\{([#^]) *([\w.]+) *\}\}(.*?)\{\{\/ *\2 *\}\}|\{\{\{ *([\w.]+) *\}\}\}|\{\{ *([\w.]+) *\}\}/gs

  const buildCustomer = ({ name, specialty }) => ({
    isPrimary: true,
    name,
    ...calloraHost.splitName(name),
    specialty,
  })

  const buildTemplateData = ({ doctor, rep }) => ({
    customers: doctor ? [buildCustomer(doctor)] : [],
    employeeName: rep?.name ?? '',
    presentations: [{ sequences: calloraHost.oceSequences }],
    presentationIndex: 0,
    state: '',
  })

  // `scopes` starts with the innermost section.
  const findValue = (scopes, path) => {
    const names = path === '.' ? [] : path.split('.')
    const scope = scopes.find(candidate => names.length === 0 || candidate?.[names[0]] !== undefined)
    return names.reduce((value, name) => value?.[name], scope)
  }

  const escapeCharacters = (text, pattern) => text.replace(pattern, match => `&#${match.charCodeAt(0)};`)

  // "<" is escaped in every form, so that a doctor's name cannot end a script or start an element.
  const formatUnescapedValue = value =>
    typeof value === 'object'
      ? JSON.stringify(value).replace(/</g, '\\u003c')
      : escapeCharacters(String(value), /</g)

  const renderTemplate = (template, scopes) =>
    template.replace(TAG_PATTERN, (_tag, operator, sectionPath, body, unescapedPath, escapedPath) => {
      const value = findValue(scopes, sectionPath ?? unescapedPath ?? escapedPath) ?? ''
      if (unescapedPath) {
        return formatUnescapedValue(value)
      }
      if (escapedPath) {
        return escapeCharacters(String(value), /[&<>"']/g)
      }
      const items = [value].flat().filter(Boolean)
      if (operator === '^') {
        return items.length === 0 ? renderTemplate(body, scopes) : ''
      }
      return items.map(item => renderTemplate(body, [item, ...scopes])).join('')
    })

  // The page's scripts read the data while it is parsed, but the app sends the context after that.
  // So the first load is empty, and it loads the page again with the context in its URL.
  calloraHost.writeOcePage = template => {
    const url = new URL(window.location.href)
    const serializedContext = url.searchParams.get(CONTEXT_PARAMETER)
    if (serializedContext === null) {
      callora.getContext().then(context => {
        url.searchParams.set(CONTEXT_PARAMETER, JSON.stringify(context))
        window.location.replace(url)
      })
      return
    }
    // Decks derive the current slide from their URL.
    url.searchParams.delete(CONTEXT_PARAMETER)
    window.history.replaceState(null, '', url)
    document.write(renderTemplate(template, [buildTemplateData(JSON.parse(serializedContext))]))
  }
}
