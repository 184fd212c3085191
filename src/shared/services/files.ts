export const DOWNLOAD_IDLE_TIMEOUT_MS = 30_000

export interface DownloadRequest {
  url: string
  headers: Record<string, string>
  destinationPath: string
  onProgress?: (receivedBytes: number) => void
  signal?: AbortSignal
}

/**
 * Paths are relative to the app's private content directory, which is excluded from backups.
 * Operations create missing parent directories of their destination.
 */
export interface FileSystem {
  /** Resolves with any HTTP status. Rejects on an interruption, an abort or `DOWNLOAD_IDLE_TIMEOUT_MS`. */
  downloadFile(request: DownloadRequest): Promise<{ statusCode: number }>
  getFileSize(path: string): Promise<number>
  /** Returns the digest as lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>
  /** Returns the total size of the extracted files, in bytes. */
  extractZip(zipPath: string, destinationDirectory: string): Promise<number>
  /** Moves a file or directory. `destinationPath` must not exist. */
  movePath(sourcePath: string, destinationPath: string): Promise<void>
  /** Deletes a file or directory tree. Does nothing if it does not exist. */
  deletePath(path: string): Promise<void>
  /** Returns the names of the direct children, or an empty list if `directory` does not exist. */
  listDirectory(directory: string): Promise<string[]>
  getFreeBytes(): Promise<number>
  /** Returns a URI that `Image` and the native views can load. */
  getFileUri(path: string): string
}

export interface PickedFile {
  name: string
  sizeBytes: number
  /** Appends the file's content to a multipart body. */
  appendToFormData(formData: FormData, fieldName: string): void
}

/** Each method resolves to null if the user cancels. */
export interface FilePicker {
  pickDocument(): Promise<PickedFile | null>
  pickMedia(mediaType: 'photo' | 'video'): Promise<PickedFile | null>
}

/** Each method also resolves if the user cancels. */
export interface Sharing {
  shareText(text: string): Promise<void>
  /** Shares `content` as a UTF-8 file. */
  shareFile(file: { name: string; mimeType: string; content: string }): Promise<void>
}
