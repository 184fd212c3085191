import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { Doctor } from '@/shared/database'
import {
  Button,
  Footer,
  FormContent,
  FormTextField,
  SectionHeader,
  showToast,
  useDiscardGuard,
} from '@/shared/ui'
import { doctorSchema, toFormInput } from '../model/doctorSchema'
import { useDoctorSubmission } from '../model/useDoctorSubmission'
import { ClassField, InterestsField, SpecialtyField } from './ChoiceFields'
import { DuplicateSheet } from './DuplicateSheet'
import { RegistryField } from './RegistryField'

interface DoctorFormProps {
  /** The row at the start of an edit. It must not follow later changes. */
  initialDoctor?: Doctor
  /** Prefills the name of a new doctor. */
  initialName?: string
  onSaved: (doctorId: string) => void
}

export function DoctorForm({ initialDoctor, initialName, onSaved }: DoctorFormProps) {
  const { t } = useTranslation('doctors')
  const form = useForm({
    resolver: zodResolver(doctorSchema),
    defaultValues: toFormInput(initialDoctor ?? { name: initialName }),
  })
  const { control } = form
  const { disableGuard } = useDiscardGuard(form.formState.isDirty)
  const submission = useDoctorSubmission(form, initialDoctor, doctorId => {
    disableGuard()
    showToast(t(initialDoctor ? 'form.updated' : 'form.added'))
    onSaved(doctorId)
  })
  // Autofill would offer the user's own details.
  const textFieldProps = {
    control,
    autoComplete: 'off',
    autoCapitalize: 'words',
    autoCorrect: false,
  } as const

  return (
    <>
      <FormContent>
        <RegistryField form={form} />
        <SectionHeader title={t('form.doctorSection')} />
        <FormTextField {...textFieldProps} name='name' label={t('fields.name')} />
        <SpecialtyField control={control} />
        <ClassField control={control} />
        <InterestsField control={control} savedInterests={initialDoctor?.interests ?? []} />
        <SectionHeader title={t('form.practiceSection')} />
        <FormTextField {...textFieldProps} name='clinic' label={t('fields.clinic')} />
        <FormTextField {...textFieldProps} name='address' label={t('fields.address')} />
        <FormTextField
          {...textFieldProps}
          name='phone'
          label={t('fields.phone')}
          inputMode='tel'
          returnKeyType='done'
        />
      </FormContent>
      <Footer>
        <Button
          label={t('form.save')}
          flex={1}
          isLoading={submission.isSaved}
          onPress={submission.submitForm}
        />
      </Footer>
      <DuplicateSheet
        {...submission.duplicateSheetProps}
        duplicates={submission.duplicates}
        onSave={submission.submitDuplicate}
      />
    </>
  )
}
