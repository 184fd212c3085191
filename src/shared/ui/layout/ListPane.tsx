import { styled } from 'styled-components/native'

/** The first child of a `Row`. It fills the row, or with `$isSplit` leaves room for a second pane. */
export const ListPane = styled.View<{ $isSplit: boolean }>(({ theme, $isSplit }) =>
  $isSplit
    ? { width: '40%', minWidth: 320, maxWidth: 400, borderRightWidth: 1, borderColor: theme.colors.border }
    : { flex: 1 },
)
