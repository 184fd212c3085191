import { useCurrentUser } from '@/entities/session'
import {
  AdverseEventDetailScreen,
  AdverseEventFormScreen,
  AdverseEventsScreen,
  UnforwardedEventsScreen,
} from '@/screens/AdverseEvents'
import { AuditLogScreen, DoctorAuditScreen } from '@/screens/Audit'
import { CallScreen } from '@/screens/Call'
import { CallDetailScreen } from '@/screens/CallDetail'
import { CallListScreen } from '@/screens/CallList'
import { CallReportScreen } from '@/screens/CallReport'
import {
  ContentDetailsScreen,
  ContentItemScreen,
  ContentPreviewScreen,
  ContentSlidesScreen,
  ContentVersionsScreen,
  FormBuilderScreen,
  SLIDE_EDITOR_OPTIONS,
  SlideEditorScreen,
} from '@/screens/Content'
import { ChemistDetailScreen } from '@/screens/ChemistDetail'
import { ChemistFormScreen } from '@/screens/ChemistForm'
import { ChemistsScreen } from '@/screens/Chemists'
import { DoctorFormScreen } from '@/screens/DoctorForm'
import { DoctorDetailScreen } from '@/screens/Doctors'
import { GeofenceFormScreen } from '@/screens/GeofenceForm'
import { GeofencesScreen } from '@/screens/Geofences'
import { ImportScreen } from '@/screens/Import'
import { LocationRemindersScreen } from '@/screens/LocationReminders'
import { LateCallScreen } from '@/screens/LateCall'
import { SyncScreen } from '@/screens/Sync'
import { LinkNotFoundScreen } from '@/screens/LinkNotFound'
import { PRESENTER_OPTIONS, PresenterScreen } from '@/screens/Presenter'
import { DueDoctorsScreen } from '@/screens/DueDoctors'
import { PlannerScreen } from '@/screens/Planner'
import { CatalogEntryScreen, CatalogScreen } from '@/screens/Catalog'
import { ChangePasswordScreen } from '@/screens/Password'
import { HandoverScreen, PersonFormScreen, PersonScreen } from '@/screens/People'
import { TerritoriesScreen, TerritoryFormScreen } from '@/screens/Territories'
import { ProfileScreen } from '@/screens/Profile'
import {
  ReportAnswersScreen,
  ReportComparisonScreen,
  ReportCoverageScreen,
  ReportLikedSlidesScreen,
  ReportPlansScreen,
  ReportRcpaDoctorsScreen,
  ReportRcpaEntriesScreen,
  ReportSamplesScreen,
  ReportWorkingDaysScreen,
} from '@/screens/Reports'
import { RcpaDetailScreen } from '@/screens/RcpaDetail'
import { RcpaEntryScreen } from '@/screens/RcpaEntry'
import { RcpaHistoryScreen } from '@/screens/RcpaHistory'
import { TargetingScreen } from '@/screens/Targeting'
import { TeamMemberScreen } from '@/screens/TeamMember'
import {
  SampleFlagsScreen,
  SampleLotScreen,
  SampleStockScreen,
  SIGNATURE_OPTIONS,
  SignatureScreen,
  StockIssueScreen,
} from '@/screens/Samples'
import { ContentProvider } from '../providers/ContentProvider'
import { MainTabs } from './MainTabs'
import { Stack, StackNavigator } from './Stack'

export function MainStack() {
  const { role } = useCurrentUser()
  return (
    <ContentProvider>
      <StackNavigator>
        <Stack.Screen name='Tabs' component={MainTabs} />
        <Stack.Screen name='Sync' component={SyncScreen} />
        <Stack.Screen name='Profile' component={ProfileScreen} />
        <Stack.Screen name='ChangePassword' component={ChangePasswordScreen} />
        <Stack.Screen name='Planner' component={PlannerScreen} />
        <Stack.Screen name='DueDoctors' component={DueDoctorsScreen} />
        <Stack.Screen name='Call' component={CallScreen} />
        <Stack.Screen name='CallDetail' component={CallDetailScreen} />
        <Stack.Screen name='CallList' component={CallListScreen} />
        <Stack.Screen name='CallReport' component={CallReportScreen} />
        <Stack.Screen name='LateCall' component={LateCallScreen} />
        <Stack.Screen name='Signature' component={SignatureScreen} options={SIGNATURE_OPTIONS} />
        <Stack.Screen name='SampleStock' component={SampleStockScreen} />
        <Stack.Screen name='SampleLot' component={SampleLotScreen} />
        <Stack.Screen name='SampleFlags' component={SampleFlagsScreen} />
        <Stack.Screen name='StockIssue' component={StockIssueScreen} />
        <Stack.Screen name='AdverseEventDetail' component={AdverseEventDetailScreen} />
        <Stack.Screen name='AdverseEventForm' component={AdverseEventFormScreen} />
        <Stack.Screen name='AdverseEvents' component={AdverseEventsScreen} />
        <Stack.Screen name='UnforwardedEvents' component={UnforwardedEventsScreen} />
        <Stack.Screen name='AuditLog' component={AuditLogScreen} />
        <Stack.Screen name='DoctorAudit' component={DoctorAuditScreen} />
        <Stack.Screen name='ContentItem' component={ContentItemScreen} />
        <Stack.Screen name='ContentDetails' component={ContentDetailsScreen} />
        <Stack.Screen name='ContentPreview' component={ContentPreviewScreen} options={PRESENTER_OPTIONS} />
        <Stack.Screen name='ContentSlides' component={ContentSlidesScreen} />
        <Stack.Screen name='ContentVersions' component={ContentVersionsScreen} />
        <Stack.Screen name='SlideEditor' component={SlideEditorScreen} options={SLIDE_EDITOR_OPTIONS} />
        <Stack.Screen name='FormBuilder' component={FormBuilderScreen} />
        <Stack.Screen name='DoctorDetail' component={DoctorDetailScreen} />
        <Stack.Screen name='DoctorForm' component={DoctorFormScreen} />
        <Stack.Screen name='Import' component={ImportScreen} />
        <Stack.Screen name='Geofences' component={GeofencesScreen} />
        <Stack.Screen name='GeofenceForm' component={GeofenceFormScreen} />
        <Stack.Screen name='LocationReminders' component={LocationRemindersScreen} />
        <Stack.Screen name='ReportAnswers' component={ReportAnswersScreen} />
        <Stack.Screen name='ReportComparison' component={ReportComparisonScreen} />
        <Stack.Screen name='ReportCoverage' component={ReportCoverageScreen} />
        <Stack.Screen name='ReportLikedSlides' component={ReportLikedSlidesScreen} />
        <Stack.Screen name='ReportPlans' component={ReportPlansScreen} />
        <Stack.Screen name='ReportRcpaDoctors' component={ReportRcpaDoctorsScreen} />
        <Stack.Screen name='ReportRcpaEntries' component={ReportRcpaEntriesScreen} />
        <Stack.Screen name='ReportSamples' component={ReportSamplesScreen} />
        <Stack.Screen name='ReportWorkingDays' component={ReportWorkingDaysScreen} />
        <Stack.Screen name='ChemistDetail' component={ChemistDetailScreen} />
        <Stack.Screen name='ChemistForm' component={ChemistFormScreen} />
        <Stack.Screen name='Chemists' component={ChemistsScreen} />
        <Stack.Screen name='Targeting' component={TargetingScreen} />
        <Stack.Screen name='TeamMember' component={TeamMemberScreen} />
        <Stack.Screen name='RcpaDetail' component={RcpaDetailScreen} />
        <Stack.Screen name='RcpaEntry' component={RcpaEntryScreen} />
        <Stack.Screen name='RcpaHistory' component={RcpaHistoryScreen} />
        <Stack.Screen name='LinkNotFound' component={LinkNotFoundScreen} />
        <Stack.Screen name='Presenter' component={PresenterScreen} options={PRESENTER_OPTIONS} />
        {role === 'admin' && (
          <>
            <Stack.Screen name='Person' component={PersonScreen} />
            <Stack.Screen name='PersonForm' component={PersonFormScreen} />
            <Stack.Screen name='Handover' component={HandoverScreen} />
            <Stack.Screen name='Territories' component={TerritoriesScreen} />
            <Stack.Screen name='TerritoryForm' component={TerritoryFormScreen} />
            <Stack.Screen name='Catalog' component={CatalogScreen} />
            <Stack.Screen name='CatalogEntry' component={CatalogEntryScreen} />
          </>
        )}
      </StackNavigator>
    </ContentProvider>
  )
}
