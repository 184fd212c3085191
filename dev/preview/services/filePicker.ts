import type { FilePicker, PickedFile } from '@/shared/services'

function convertFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    appendToFormData: (formData, fieldName) => formData.append(fieldName, file),
  }
}

function pickFile(accept: string): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true })
  document.body.append(input)
  return new Promise(resolve => {
    function finishSelection() {
      const file = input.files?.[0]
      input.remove()
      resolve(file ? convertFile(file) : null)
    }
    input.addEventListener('change', finishSelection)
    input.addEventListener('cancel', finishSelection)
    input.click()
  })
}

export const filePicker: FilePicker = {
  pickDocument: () => pickFile(''),
  pickMedia: mediaType => pickFile(mediaType === 'photo' ? 'image/*' : 'video/*'),
}
