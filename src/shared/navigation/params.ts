import type { NavigatorScreenParams } from '@react-navigation/native'
import type { CatalogEntry, DoctorClass, SampleLine } from '@/shared/database'
import type { DateRange } from '@/shared/lib'

export type ReportKind = 'mis' | 'rcpa' | 'engagement'

/** Selects the records that a report counts: those of `repIds` that are dated in `range`. */
export interface ReportScope {
  range: DateRange
  repIds: string[]
  /** The display name of `repIds`. */
  personLabel: string
}

export type TabParamList = {
  Home: { submittedCallId?: string; replanDoctorId?: string } | undefined
  Doctors: undefined
  Library: undefined
  Map: undefined
  Reports: { repId?: string } | undefined
  More: undefined
  Content: undefined
  People: undefined
}

export type RootParamList = {
  SignIn: undefined
  ForgotPassword: { email: string }
  FirstSync: undefined
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  Sync: undefined
  Profile: undefined
  ChangePassword: undefined

  Person: { userId: string }
  PersonForm: { userId?: string; predecessorId?: string } | undefined
  Handover: { userId: string }
  Territories: undefined
  TerritoryForm: { territoryId: string } | undefined
  Catalog: undefined
  CatalogEntry: { kind: CatalogEntry['kind']; entryId?: string }

  DoctorDetail: { doctorId: string }
  /** A new doctor starts with `name`. Saving opens the doctor's detail, unless `closesOnSave`. */
  DoctorForm: { doctorId?: string; name?: string; closesOnSave?: boolean } | undefined
  Import: { kind: 'doctors' | 'chemists' }

  Call: undefined
  /** In both forms, `signature` carries the result of the Signature screen. */
  CallReport: { signature?: string } | undefined
  LateCall: { doctorId?: string; callDate?: string; signature?: string } | undefined
  CallDetail: { callId: string }
  CallList:
    | {
        repId?: string
        repIds?: string[]
        doctorId?: string
        range?: DateRange
        product?: string
        isOffLocation?: boolean
        isUnplanned?: boolean
      }
    | undefined

  Signature: {
    doctorName: string
    callDate: string
    sampleLines: Pick<SampleLine, 'product' | 'lotNumber' | 'qty'>[]
    formRouteKey: string
  }
  SampleStock: undefined
  SampleLot: { product: string; lotNumber: string }
  SampleFlags: undefined
  StockIssue: { repId?: string; product?: string; lotNumber?: string }

  AdverseEvents: undefined
  AdverseEventForm: { callId?: string } | undefined
  AdverseEventDetail: { eventId: string }
  UnforwardedEvents: undefined
  AuditLog: undefined
  DoctorAudit: { doctorId: string }

  Planner: { date?: string; repId?: string } | undefined
  DueDoctors: undefined

  Geofences: undefined
  GeofenceForm: { geofenceId?: string } | undefined
  LocationReminders: undefined

  ReportCoverage: { scope: ReportScope; doctorClass?: DoctorClass }
  ReportPlans: { scope: ReportScope }
  ReportSamples: { scope: ReportScope; product?: string }
  ReportWorkingDays: { scope: ReportScope }
  ReportRcpaDoctors: { scope: ReportScope }
  /** A null `product` selects the lines that are compared with no product. */
  ReportRcpaEntries: { scope: ReportScope; title?: string; doctorId?: string; product?: string | null }
  ReportLikedSlides: { scope: ReportScope }
  ReportAnswers: { scope: ReportScope; title: string; questionKey: string }
  ReportComparison: { scope: ReportScope; kind: ReportKind }

  Presenter: { collateralId: string; callId?: string }
  LinkNotFound: { reason: 'unknown' | 'forbidden' }

  ContentItem: { collateralId: string }
  ContentDetails: { collateralId: string }
  ContentPreview: { collateralId: string }
  ContentSlides: { collateralId: string }
  ContentVersions: { collateralId: string }
  SlideEditor: { collateralId: string; slideIndex: number }
  FormBuilder: { collateralId: string } | undefined

  Chemists: undefined
  ChemistDetail: { chemistId: string }
  ChemistForm: { chemistId?: string } | undefined
  RcpaEntry: { entryId?: string; chemistId?: string; doctorId?: string } | undefined
  RcpaDetail: { entryId: string }
  RcpaHistory: { doctorId: string }

  TeamMember: { repId: string }
  Targeting: { repId?: string } | undefined
}
