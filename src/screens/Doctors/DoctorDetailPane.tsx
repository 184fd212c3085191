import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { styled } from 'styled-components/native'
import { DoctorNotFoundState, useDoctor } from '@/entities/doctor'
import { DoctorHeading, DoctorMenu } from '@/features/doctor-detail'
import { spacing } from '@/shared/theme'
import { QueryView, ReadableColumn, Row, Screen, Skeleton } from '@/shared/ui'
import { DoctorButtons } from './DoctorButtons'
import { DoctorDetailContent } from './DoctorDetailContent'

// The buttons wrap below the heading when less than this width would remain for it.
const HeadingArea = styled.View`
  flex: 1 1 260px;
`

export function DoctorDetailPane({ doctorId, onClose }: { doctorId: string; onClose: () => void }) {
  const query = useDoctor(doctorId)
  const paddingTop = useSafeAreaInsets().top + spacing.lg
  return (
    <Screen style={{ paddingTop }}>
      <QueryView query={query} skeleton={<Skeleton shape='cards' />}>
        {doctor =>
          doctor ? (
            <>
              <ReadableColumn paddingX='lg' paddingY='xs'>
                <Row gap='md' wrap>
                  <HeadingArea>
                    <DoctorHeading doctor={doctor} />
                  </HeadingArea>
                  <Row gap='sm'>
                    {doctor.active && <DoctorButtons doctor={doctor} />}
                    <Row>
                      <DoctorMenu doctor={doctor} onRemoved={onClose} />
                    </Row>
                  </Row>
                </Row>
              </ReadableColumn>
              <DoctorDetailContent doctor={doctor} />
            </>
          ) : (
            <DoctorNotFoundState onClose={onClose} />
          )
        }
      </QueryView>
    </Screen>
  )
}
