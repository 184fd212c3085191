// Receives Veeva's requests on each transport, and replies to every request that has a callback.
{
  const { calloraHost } = window
  const FAILURE_CODE = 1
  const SCHEME_PATTERN = /^veeva:/i
  const COMMAND_PATTERN = /^veeva:\s*(\w+)\(([^,)]*)/i
  // The last segment is "callback(name)", "name(result)", or a number in a request to the parent window.
  const CALLBACK_PATTERN = /\),\s*(?:callback\(([\w$.]+)\)|([\w$.]+)\(result\)|(\d+))[\s;]*$/

  const executeRequest = async request => {
    const [, commandName, firstArgument = ''] = request.match(COMMAND_PATTERN) ?? []
    try {
      const executeCommand = calloraHost.veevaCommands.get(commandName)
      if (!executeCommand) {
        throw new Error(`Command ${commandName} is not supported`)
      }
      const unquotedArgument = firstArgument.trim().replace(/^["']|["']$/g, '')
      return { success: true, ...(await executeCommand(unquotedArgument, request)) }
    } catch (error) {
      return { success: false, code: FAILURE_CODE, message: error.message }
    }
  }

  const callGlobal = (path, result) => {
    const names = path.split('.')
    const functionName = names.pop()
    const owner = names.reduce((object, name) => object?.[name], window)
    owner?.[functionName]?.(result)
  }

  const handleRequest = async request => {
    const [, namedCallback, resultCallback, callbackNumber] = request.match(CALLBACK_PATTERN) ?? []
    const callback = namedCallback ?? resultCallback ?? callbackNumber
    const result = await executeRequest(request)
    if (/^\d+$/.test(callback)) {
      window.postMessage(JSON.stringify({ ...result, callback: Number(callback) }), '*')
    } else if (callback) {
      // A callback may navigate, which has to wait until the request's own navigation is canceled.
      setTimeout(callGlobal, 0, callback, result)
    }
  }

  // A web view encodes only some characters of a raw URL, and leaves a literal "%" as it is.
  const decodeEscapes = escapes => {
    try {
      return decodeURIComponent(escapes)
    } catch {
      return escapes
    }
  }
  calloraHost.handleVeevaUrl = url => handleRequest(url.replace(/(?:%[\da-f]{2})+/gi, decodeEscapes))

  // Android loads an error page unless the app cancels a navigation within 250 ms, so the page cancels it.
  // Without the Navigation API, as on iOS, the app cancels it and calls handleVeevaUrl.
  window.navigation?.addEventListener('navigate', event => {
    if (SCHEME_PATTERN.test(event.destination.url) && event.cancelable && !event.defaultPrevented) {
      event.preventDefault()
      calloraHost.handleVeevaUrl(event.destination.url)
    }
  })

  // A top-level page is its own parent. Its listeners expect JSON, so they must not receive the request.
  window.addEventListener(
    'message',
    event => {
      if (typeof event.data === 'string' && SCHEME_PATTERN.test(event.data)) {
        event.stopImmediatePropagation()
        handleRequest(event.data)
      }
    },
    true,
  )

  // On iOS, window.webkit cannot be replaced, and react-native-webview reads its own handlers from it
  // for each message. The reference keeps WebKit from collecting the wrapper that has the added property.
  calloraHost.webkit = window.webkit ??= {}
  const nativeHandlers = calloraHost.webkit.messageHandlers
  const veeva = { postMessage: ({ message }) => handleRequest(String(message)) }
  Object.defineProperty(calloraHost.webkit, 'messageHandlers', {
    value: new Proxy({ veeva }, { get: (handlers, name) => handlers[name] ?? nativeHandlers?.[name] }),
    writable: true,
  })
}
