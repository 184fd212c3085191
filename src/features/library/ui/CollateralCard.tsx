import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'
import {
  DownloadBadge,
  formatCollateralType,
  ThumbnailCard,
  useDownloadState,
  type CollateralSummary,
} from '@/entities/collateral'
import { formatFileSize, formatPercent, formatTimer } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import { radius, shadows, sizes, spacing } from '@/shared/theme'
import { Badge, Column, Icon, ProgressBar, Row, Text, Touchable } from '@/shared/ui'

const StatusArea = styled(Column)`
  min-height: 26px;
  margin-top: auto;
  padding-top: ${spacing.xs}px;
`

const MenuButton = styled(Touchable)`
  position: absolute;
  top: 0;
  right: 0;
  width: ${sizes.touchTarget}px;
  height: ${sizes.touchTarget}px;
  align-items: center;
  justify-content: center;
`

const NewBadgeArea = styled.View`
  position: absolute;
  top: 0;
  right: ${sizes.touchTarget}px;
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
  pointer-events: none;
`

const MenuCircle = styled.View`
  padding: 6px;
  border-radius: ${radius.pill}px;
  background-color: ${({ theme }) => theme.colors.card};
`

interface CollateralCardProps {
  item: CollateralSummary
  onOpen: () => unknown
  onShowDetails: () => void
}

export function CollateralCard({ item, onOpen, onShowDetails }: CollateralCardProps) {
  const { t } = useTranslation('library')
  const { status, fraction } = useDownloadState(item)
  const overlay = (
    <>
      {item.isNew && (
        <NewBadgeArea>
          <Badge tone='accent' label={t('new')} />
        </NewBadgeArea>
      )}
      <MenuButton aria-label={t('details.open', { title: item.title })} onPress={onShowDetails}>
        <MenuCircle style={shadows.card}>
          <Icon name='more-horizontal' size={16} />
        </MenuCircle>
      </MenuButton>
    </>
  )
  return (
    <ThumbnailCard item={item} overlay={overlay} onPress={onOpen} onLongPress={onShowDetails}>
      <Text variant='label' numberOfLines={2}>
        {item.title}
      </Text>
      <Text variant='caption' color='textSecondary'>
        {joinDetails(
          formatCollateralType(item.type),
          item.durationSeconds !== null && formatTimer(item.durationSeconds),
          t('version', { version: item.version }),
          item.localVersion === null && formatFileSize(item.sizeBytes),
        )}
      </Text>
      <StatusArea justify='center'>
        {status === 'downloading' ? (
          <Row gap='sm'>
            <Column flex={1}>
              <ProgressBar fraction={fraction} accessibilityLabel={t('downloading')} />
            </Column>
            <Text variant='caption' color='textSecondary'>
              {formatPercent(fraction)}
            </Text>
          </Row>
        ) : (
          <Row>
            <DownloadBadge item={item} />
          </Row>
        )}
      </StatusArea>
    </ThumbnailCard>
  )
}
