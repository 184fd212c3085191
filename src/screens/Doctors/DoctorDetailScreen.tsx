import { DoctorNotFoundState, useDoctor } from '@/entities/doctor'
import { DoctorHeading, DoctorMenu } from '@/features/doctor-detail'
import type { ScreenProps } from '@/shared/navigation'
import { Footer, Header, QueryView, Screen, Skeleton } from '@/shared/ui'
import { DoctorButtons } from './DoctorButtons'
import { DoctorDetailContent } from './DoctorDetailContent'

export function DoctorDetailScreen({ navigation, route }: ScreenProps<'DoctorDetail'>) {
  const { doctorId } = route.params
  const query = useDoctor(doctorId)
  const doctor = query.data
  const closeScreen = () => navigation.goBack()
  return (
    <Screen key={doctorId}>
      <Header actions={doctor && <DoctorMenu doctor={doctor} onRemoved={closeScreen} />}>
        {doctor && <DoctorHeading doctor={doctor} />}
      </Header>
      <QueryView query={query} skeleton={<Skeleton shape='cards' />}>
        {() =>
          doctor ? <DoctorDetailContent doctor={doctor} /> : <DoctorNotFoundState onClose={closeScreen} />
        }
      </QueryView>
      {doctor?.active && (
        <Footer>
          <DoctorButtons doctor={doctor} isInFooter />
        </Footer>
      )}
    </Screen>
  )
}
