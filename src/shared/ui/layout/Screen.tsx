import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { styled } from 'styled-components/native'
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext, sizes, spacing } from '@/shared/theme'
import { IconButton } from '../buttons/IconButton'
import { Text } from '../Text'
import { Column, Row } from './Stack'

/** The root of a screen. Its children are a `Header`, the content and an optional `Footer`. */
export const Screen = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`

/** Centers its children at a readable width on a tablet. */
export const ReadableColumn = styled(Column)`
  width: 100%;
  max-width: ${sizes.readableWidth}px;
  align-self: center;
`

const Bar = styled.View`
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.card};
`

const HeaderBar = styled(Bar)`
  border-bottom-width: 1px;
`

const FooterBar = styled(Bar)`
  border-top-width: 1px;
`

const TitleRow = styled(Row)<{ $hasBackButton: boolean }>`
  min-height: 56px;
  padding: ${spacing.xs}px ${spacing.lg}px;
  padding-left: ${({ $hasBackButton }) => ($hasBackButton ? spacing.xs : spacing.lg)}px;
`

interface HeaderProps {
  title?: string
  /** A small line above the title. */
  caption?: string
  /** A tab's header has a large title and no back button. */
  isTab?: boolean
  /** Gives `children` the full width on a tablet, above content that also has it. */
  isWide?: boolean
  actions?: ReactNode
  /** Search fields, filters and the like, below the title. */
  children?: ReactNode
}

export function Header({ title, caption, isTab = false, isWide, actions, children }: HeaderProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const Container = isWide ? Column : ReadableColumn
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <HeaderBar style={{ paddingTop: insets.top }}>
        <TitleRow gap='xs' $hasBackButton={!isTab}>
          {!isTab && (
            <IconButton icon='arrow-left' label={t('actions.back')} onPress={() => navigation.goBack()} />
          )}
          <Column flex={1}>
            {!!caption && (
              <Text variant='caption' color='textSecondary'>
                {caption}
              </Text>
            )}
            {!!title && (
              <Text role='heading' variant={isTab ? 'title' : 'heading'} numberOfLines={2}>
                {title}
              </Text>
            )}
          </Column>
          {actions}
        </TitleRow>
        {!!children && (
          <Container gap='md' paddingX='lg' style={{ paddingBottom: spacing.md }}>
            {children}
          </Container>
        )}
      </HeaderBar>
    </MaxFontScaleContext>
  )
}

/** Holds the screen's buttons above the home indicator or the keyboard. */
export function Footer({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets()
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <FooterBar style={{ paddingBottom: insets.bottom }}>
        <ReadableColumn>
          <Row gap='md' paddingX='lg' paddingY='md' align='stretch'>
            <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>
          </Row>
        </ReadableColumn>
      </FooterBar>
    </KeyboardStickyView>
  )
}
