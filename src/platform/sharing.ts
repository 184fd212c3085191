import { CachesDirectoryPath, mkdir, writeFile } from '@dr.pogodin/react-native-fs'
import Share from 'react-native-share'
import type { Sharing } from '@/shared/services'
import { deleteIfExists, toFileUri } from './paths'

// The library's Android file provider covers the cache directory, but not the documents directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false })
  },

  async shareFile({ name, mimeType, content }) {
    // The receiving app may read a file after `Share.open` resolves, so the next export deletes it.
    await deleteIfExists(EXPORT_DIRECTORY)
    await mkdir(EXPORT_DIRECTORY)
    const path = `${EXPORT_DIRECTORY}/${name.replace(/[/\\:*?"<>|]/g, '-')}`
    await writeFile(path, content, 'utf8')
    await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false })
  },
}
