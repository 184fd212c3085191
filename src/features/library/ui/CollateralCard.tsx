import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'
import {
  CollateralThumbnail,
  DownloadBadge,
  formatCollateralType,
  useDownloadState,
  type CollateralSummary,
} from '@/entities/collateral'
import { formatFileSize, formatPercent, formatTimer } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import { radius, shadows, sizes } from '@/shared/theme'
import { Card, Column, Icon, ProgressBar, Row, Text, Touchable } from '@/shared/ui'

const Container = styled(Card)`
  flex-grow: 1;
`

const Body = styled(Column)`
  flex-grow: 1;
`

const Content = styled(Touchable)`
  flex-grow: 1;
  overflow: hidden;
  border-radius: ${radius.card}px;
`

const StatusArea = styled(Column)`
  min-height: 22px;
  margin-top: auto;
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
  return (
    <Container padding='none' gap='none'>
      <Content onPress={onOpen} onLongPress={onShowDetails}>
        <CollateralThumbnail item={item} />
        <Body gap='sm' padding='md'>
          <Column gap='xs'>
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
          </Column>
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
        </Body>
      </Content>
      <MenuButton aria-label={t('details.open', { title: item.title })} onPress={onShowDetails}>
        <MenuCircle style={shadows.card}>
          <Icon name='more-horizontal' size={16} />
        </MenuCircle>
      </MenuButton>
    </Container>
  )
}
