import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import {
  buildPublishRequest,
  buildRepublishRequest,
  useWorkingCopyRequest,
  type WorkingCopy,
} from '@/entities/working-copy'
import { requestConfirmation, showToast } from '@/shared/ui'

/** Whether any doctor's suggested playlist can include `item`. */
function isTargeted({ products, specialties, tags, slides }: WorkingCopy): boolean {
  return [products, specialties, tags, ...slides.map(slide => slide.topics)].some(names => names.length > 0)
}

/** Each action asks for confirmation first. */
export function usePublishing(item: WorkingCopy) {
  const { t } = useTranslation('contentAdmin')
  const { mutate: sendRequest, isPending } = useMutation({
    mutationFn: useWorkingCopyRequest(),
    onSuccess: ({ version }) => showToast(t('publish.done', { version })),
  })
  const nextVersion = item.version + 1

  async function publishDraft() {
    const message = t(isTargeted(item) ? 'publish.message' : 'publish.untargetedMessage', {
      title: item.title,
    })
    const findingCount = item.findingGroups.reduce((sum, group) => sum + group.totalCount, 0)
    const isConfirmed = await requestConfirmation({
      icon: 'send',
      title: t('publish.title', { version: nextVersion }),
      message: findingCount > 0 ? `${t('publish.findings', { count: findingCount })}\n\n${message}` : message,
      confirmLabel: t('publish.confirm'),
    })
    if (isConfirmed) {
      sendRequest(buildPublishRequest(item.id))
    }
  }

  async function republishVersion(version: number) {
    const isConfirmed = await requestConfirmation({
      icon: 'rotate-ccw',
      title: t('versions.republishTitle', { version }),
      message: t('versions.republishMessage', { nextVersion }),
      confirmLabel: t('publish.confirm'),
    })
    if (isConfirmed) {
      sendRequest(buildRepublishRequest(item.id, version))
    }
  }

  return { publishDraft, republishVersion, isPending }
}
