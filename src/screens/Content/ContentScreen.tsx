import { useState } from 'react'
import { UnforwardedEventsAlert } from '@/features/adverse-events'
import { SetupBanner } from '@/features/company-setup'
import { ContentList } from '@/features/content-list'
import { AddContentSheet } from '@/features/content-upload'
import { SyncIndicator } from '@/features/sync'
import type { TabScreenProps } from '@/shared/navigation'
import { Screen, useSheet } from '@/shared/ui'

export function ContentScreen({ navigation }: TabScreenProps<'Content'>) {
  const addSheet = useSheet()
  // Each upload resets the list's filters and scroll position, which could hide its row.
  const [uploadCount, setUploadCount] = useState(0)
  return (
    <Screen>
      <ContentList
        key={uploadCount}
        headerActions={<SyncIndicator />}
        banner={
          <>
            <UnforwardedEventsAlert />
            <SetupBanner />
          </>
        }
        onAdd={addSheet.open}
      />
      <AddContentSheet
        {...addSheet.props}
        onUploadStart={() => setUploadCount(uploadCount + 1)}
        onBuildForm={() => navigation.navigate('FormBuilder')}
      />
    </Screen>
  )
}
