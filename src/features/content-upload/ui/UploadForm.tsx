import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { formatCollateralType } from '@/entities/collateral'
import { titleSchema, useStartUpload } from '@/entities/working-copy'
import { COLLATERAL_TYPES } from '@/shared/database'
import { formatFileSize } from '@/shared/i18n'
import type { PickedFile } from '@/shared/services'
import { Button, Column, FormField, FormTextField, IconTile, RadioChips, Row, Text } from '@/shared/ui'
import { suggestTitle, suggestTypes } from '../model/suggestDetails'

const uploadSchema = z.object({ title: titleSchema, type: z.enum(COLLATERAL_TYPES) })

export function UploadForm({ file, onStart }: { file: PickedFile; onStart: () => void }) {
  const { t } = useTranslation('contentAdmin')
  const startUpload = useStartUpload()
  const types = suggestTypes(file.name)
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(uploadSchema),
    defaultValues: { title: suggestTitle(file.name), type: types[0] },
  })
  const submitForm = handleSubmit(details => {
    void startUpload({ ...details, file })
    onStart()
  })
  return (
    <>
      <Row gap='md'>
        <IconTile icon='paperclip' />
        <Column flex={1}>
          <Text variant='label' numberOfLines={1}>
            {file.name}
          </Text>
          <Text variant='caption' color='textSecondary'>
            {formatFileSize(file.sizeBytes)}
          </Text>
        </Column>
      </Row>
      <FormTextField
        control={control}
        name='title'
        label={t('details.title')}
        autoComplete='off'
        returnKeyType='done'
      />
      {types.length > 1 && (
        <FormField control={control} name='type'>
          {({ value, onChange }) => (
            <RadioChips
              label={t('details.type')}
              options={types.map(type => ({ value: type, label: formatCollateralType(type) }))}
              value={value}
              onChange={onChange}
            />
          )}
        </FormField>
      )}
      <Button
        icon='upload'
        label={t('upload.start')}
        isLoading={formState.isSubmitSuccessful}
        onPress={() => submitForm()}
      />
    </>
  )
}
