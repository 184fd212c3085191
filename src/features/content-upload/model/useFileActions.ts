import { useTranslation } from 'react-i18next'
import { MEGABYTE } from '@/entities/working-copy'
import { AppError } from '@/shared/lib'
import { useDeviceServices, type PickedFile } from '@/shared/services'
import type { SheetAction } from '@/shared/ui'

// The server enforces the same limit.
const MAX_UPLOAD_BYTES = 200 * MEGABYTE
// The server refuses these too, but only after the upload.
const OFFICE_FILE_PATTERN = /\.(pptx?|ppsx?|docx?|key|pages|od[pt])$/i

const FILE_SOURCES = [
  { source: 'document', icon: 'file-text' },
  { source: 'photo', icon: 'image' },
  { source: 'video', icon: 'video' },
] as const

/** Returns one sheet action per picker. An action rejects an office document or a file above the upload limit. */
export function useFileActions(onPick: (file: PickedFile) => void): SheetAction[] {
  const { t } = useTranslation('contentAdmin')
  const { filePicker } = useDeviceServices()

  async function pickFile(source: (typeof FILE_SOURCES)[number]['source']) {
    const file = await (source === 'document' ? filePicker.pickDocument() : filePicker.pickMedia(source))
    if (!file) {
      return
    }
    if (file.sizeBytes > MAX_UPLOAD_BYTES) {
      throw new AppError(
        'upload_too_large',
        `sizeBytes is ${file.sizeBytes}; the limit is ${MAX_UPLOAD_BYTES}`,
      )
    }
    if (OFFICE_FILE_PATTERN.test(file.name)) {
      throw new AppError('office_document', `${file.name} is an office document; expected a PDF`)
    }
    onPick(file)
  }

  return FILE_SOURCES.map(({ source, icon }) => ({
    icon,
    label: t(`add.${source}.label`),
    description: t(`add.${source}.description`),
    onPress: () => pickFile(source),
  }))
}
