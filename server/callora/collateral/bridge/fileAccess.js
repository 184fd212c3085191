// Restricts file: URLs to the package, whose absolute path is known only on the device.
// iOS, where window.webkit is defined, applies this restriction natively.
if (window.location.protocol === 'file:' && !window.webkit) {
  const { pathname } = new URL(document.currentScript.dataset.packageRoot, window.location.href)
  // A source expression with a path requires a host, and only the wildcard matches an empty host.
  const content = `default-src file://*${pathname} data: blob: 'unsafe-inline' 'unsafe-eval'`
  document.head.append(
    Object.assign(document.createElement('meta'), { httpEquiv: 'Content-Security-Policy', content }),
  )
  // Android's web view allows a navigation if the app takes more than 250 ms to refuse it.
  window.navigation?.addEventListener('navigate', event => {
    const url = new URL(event.destination.url)
    const isInPackage = url.protocol === 'file:' && url.pathname.startsWith(pathname)
    if (!isInPackage && url.protocol !== 'veeva:') {
      event.preventDefault()
    }
  })
}
