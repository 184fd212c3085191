import type { PDFDocumentProxy, PDFWorker } from 'pdfjs-dist'
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url'
import { useEffect, useEffectEvent, useRef } from 'react'
import type { PdfViewProps } from '@/shared/services'

const LONG_EDGE_PIXELS = 2048

let sharedWorker: PDFWorker | undefined

async function loadDocument(url: string): Promise<PDFDocumentProxy> {
  const pdfjs = await import('pdfjs-dist')
  pdfjs.GlobalWorkerOptions.workerSrc = workerUrl
  sharedWorker ??= new pdfjs.PDFWorker()
  return pdfjs.getDocument({ url, worker: sharedWorker }).promise
}

async function renderPage(uri: string, pageNumber: number): Promise<HTMLCanvasElement> {
  const pdf = await loadDocument(uri)
  try {
    const page = await pdf.getPage(pageNumber)
    const { width, height } = page.getViewport({ scale: 1 })
    const viewport = page.getViewport({ scale: LONG_EDGE_PIXELS / Math.max(width, height) })
    const canvas = Object.assign(document.createElement('canvas'), {
      className: 'native-view',
      width: viewport.width,
      height: viewport.height,
    })
    await page.render({ canvasContext: canvas.getContext('2d')!, viewport }).promise
    canvas.dataset.pdfPage = String(pageNumber)
    return canvas
  } finally {
    await pdf.destroy()
  }
}

export function PdfView({ uri, page, onError }: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null)
  const handleError = useEffectEvent(onError)

  useEffect(() => {
    let isCurrent = true
    renderPage(uri, page).then(
      canvas => isCurrent && containerRef.current?.replaceChildren(canvas),
      () => isCurrent && handleError(),
    )
    return () => {
      isCurrent = false
    }
  }, [uri, page])

  return <div ref={containerRef} className='native-view' />
}
