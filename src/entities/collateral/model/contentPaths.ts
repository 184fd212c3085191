// The layout of the directory that `downloadContent` fills.

/** A slide's `file` is relative to this directory. */
export function getFilesDirectory(directory: string): string {
  return `${directory}/files`
}

export function getThumbnailsDirectory(directory: string): string {
  return `${directory}/thumbnails`
}

export function getThumbnailPath(directory: string, slideIndex: number): string {
  return `${getThumbnailsDirectory(directory)}/${slideIndex}.jpg`
}
