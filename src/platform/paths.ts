import { DocumentDirectoryPath, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs'

const DATA_DIRECTORY = `${DocumentDirectoryPath}/callora`
export const DATABASE_DIRECTORY = `${DATA_DIRECTORY}/databases`
export const CONTENT_DIRECTORY = `${DATA_DIRECTORY}/content`

/** Creates a descendant of `DATA_DIRECTORY`, whose iOS backup exclusion covers the whole tree. */
export async function createDataDirectory(absolutePath: string): Promise<void> {
  await mkdir(DATA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true })
  await mkdir(absolutePath)
}

export async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath)
  }
}

export function toFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`
}
