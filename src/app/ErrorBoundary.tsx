import { Component, useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDeviceServices } from '@/shared/services'
import { Button, EmptyState, Screen } from '@/shared/ui'

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation('accounts')
  const { display } = useDeviceServices()
  // The splash screen would cover an error in the first render.
  useEffect(() => {
    void display.hideSplashScreen()
  }, [display])
  return (
    <Screen>
      <EmptyState icon='alert-triangle' tone='error' title={t('crash.title')} message={t('crash.message')}>
        <Button icon='refresh-cw' label={t('crash.restart')} onPress={onRestart} />
      </EmptyState>
    </Screen>
  )
}

/** A restart remounts `children`. The session, the database and the sync runner live outside React and continue. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false }

  static getDerivedStateFromError() {
    return { hasError: true }
  }

  override render() {
    if (this.state.hasError) {
      return <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    }
    return this.props.children
  }
}
