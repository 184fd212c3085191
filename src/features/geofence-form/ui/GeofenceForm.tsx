import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'
import { styled } from 'styled-components/native'
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext, shadows, spacing, useIsTablet } from '@/shared/theme'
import { Button, Column, Divider, FormTextField, SegmentedControl } from '@/shared/ui'
import { CENTER_KINDS } from '../model/geofenceSchema'
import type { GeofenceEditor } from '../model/useGeofenceEditor'
import { DoctorField, PointField, TerritoryField } from './CenterFields'
import { EnclosedDoctorList } from './EnclosedDoctorList'
import { RadiusField } from './RadiusField'

const TABLET_PANEL_WIDTH = 400
const MAX_PANEL_HEIGHT_FRACTION = 0.62

const styles = StyleSheet.create({
  phone: { flex: 1 },
  tablet: { flex: 1, flexDirection: 'row' },
  fields: { paddingBottom: spacing.sm },
})

const MapArea = styled.View`
  flex: 1;
  overflow: hidden;
`

const Panel = styled.View`
  flex-shrink: 1;
  background-color: ${({ theme }) => theme.colors.card};
`

/** Lays out the fields below `map`, or beside it on a tablet. The keyboard takes its space from the map. */
export function GeofenceForm({ editor, map }: { editor: GeofenceEditor; map: ReactNode }) {
  const { t } = useTranslation('geofences')
  const isTablet = useIsTablet()
  const insets = useSafeAreaInsets()
  const { height } = useSafeAreaFrame()
  const panelSize = isTablet
    ? { width: TABLET_PANEL_WIDTH }
    : { maxHeight: height * MAX_PANEL_HEIGHT_FRACTION }
  const { centerKind } = editor.input
  return (
    <KeyboardAvoidingView
      behavior='padding'
      keyboardVerticalOffset={-insets.bottom}
      style={isTablet ? styles.tablet : styles.phone}
    >
      <MapArea>{map}</MapArea>
      <Panel style={[shadows.floating, panelSize, { paddingBottom: insets.bottom }]}>
        <ScrollView keyboardShouldPersistTaps='handled' persistentScrollbar>
          <Column padding='lg' gap='md' style={styles.fields}>
            <SegmentedControl
              options={CENTER_KINDS.map(value => ({ value, label: t(`form.centerKinds.${value}`) }))}
              value={centerKind}
              onChange={editor.selectCenterKind}
            />
            {centerKind === 'doctor' ? <DoctorField editor={editor} /> : <PointField editor={editor} />}
            <FormTextField
              control={editor.control}
              name='label'
              label={t('form.label')}
              autoComplete='off'
              returnKeyType='done'
            />
            {centerKind === 'point' && <TerritoryField editor={editor} />}
            <RadiusField editor={editor} />
          </Column>
          {isTablet && <EnclosedDoctorList doctors={editor.enclosedDoctors} />}
        </ScrollView>
        <Divider />
        <Column paddingX='lg' paddingY='md'>
          <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
            <Button label={t('form.save')} isLoading={editor.isSaving} onPress={editor.submitForm} />
          </MaxFontScaleContext>
        </Column>
      </Panel>
    </KeyboardAvoidingView>
  )
}
