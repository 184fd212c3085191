import { StyleSheet, View } from 'react-native'
import Pdf from 'react-native-pdf'
import { styled } from 'styled-components/native'
import type { PdfViewProps } from '@/shared/services'

const FIT_WIDTH_AND_HEIGHT = 2

const TransparentPdf = styled(Pdf)`
  flex: 1;
  background-color: transparent;
`

/** The presenter owns the page number and all gestures, because `onPageChanged` is unreliable with paging. */
export function PdfView({ uri, page, onError }: PdfViewProps) {
  return (
    <View style={StyleSheet.absoluteFill} pointerEvents='none'>
      <TransparentPdf
        source={{ uri }}
        page={page}
        horizontal
        enablePaging
        fitPolicy={FIT_WIDTH_AND_HEIGHT}
        spacing={0}
        showsHorizontalScrollIndicator={false}
        trustAllCerts={false}
        onError={onError}
      />
    </View>
  )
}
