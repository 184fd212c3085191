import type { Sharing } from '@/shared/services'
import { processStore } from '../device/deviceStore'

/** Records each shared item. A file is also saved as a browser download. */
export const sharing: Sharing = {
  async shareText(text) {
    processStore.setState(({ sharedTexts }) => ({ sharedTexts: [...sharedTexts, text] }))
  },
  async shareFile(file) {
    processStore.setState(({ sharedFiles }) => ({ sharedFiles: [...sharedFiles, file] }))
    const href = URL.createObjectURL(new Blob([file.content], { type: file.mimeType }))
    Object.assign(document.createElement('a'), { href, download: file.name }).click()
    URL.revokeObjectURL(href)
  },
}
