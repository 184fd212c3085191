import { stat } from '@dr.pogodin/react-native-fs'
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker'
import { launchImageLibrary } from 'react-native-image-picker'
import type { FilePicker, PickedFile } from '@/shared/services'

const DEFAULT_FILE_NAME = 'upload'

async function createPickedFile(uri: string, name: string, mimeType?: string | null): Promise<PickedFile> {
  const { size } = await stat(decodeURIComponent(uri.replace('file://', '')))
  // Android rejects a file part without `type`.
  const part = { uri, name, type: mimeType ?? 'application/octet-stream' }
  return {
    name,
    sizeBytes: size,
    appendToFormData: (formData, fieldName) => formData.append(fieldName, part),
  }
}

/** Copies the document, because access to a provider's URI may end before a retry of the upload. */
async function pickAndCopyDocument(): Promise<PickedFile> {
  const [{ uri, name, type }] = await pick()
  const fileName = name ?? DEFAULT_FILE_NAME
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName }], destination: 'cachesDirectory' })
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${fileName}: ${copy.copyError}`)
  }
  return createPickedFile(copy.localUri, fileName, type)
}

export const filePicker: FilePicker = {
  async pickDocument() {
    try {
      return await pickAndCopyDocument()
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null
      }
      throw error
    }
  },

  async pickMedia(mediaType) {
    // `compatible` converts HEIC, which the server does not accept, to JPEG.
    const response = await launchImageLibrary({ mediaType, assetRepresentationMode: 'compatible' })
    if (response.didCancel) {
      return null
    }
    const asset = response.assets?.[0]
    if (!asset?.uri) {
      throw new Error(`launchImageLibrary failed with code ${response.errorCode}: ${response.errorMessage}`)
    }
    return createPickedFile(asset.uri, asset.fileName ?? DEFAULT_FILE_NAME, asset.type)
  },
}
