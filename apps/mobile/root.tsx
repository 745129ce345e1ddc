import './global.css'
import { ExpoRoot } from 'expo-router'
import { Provider } from 'react-redux'
import { AppShell } from '@/components/app/app-shell'
import { FailurePage } from '@/components/app/failure-page'
import { useOpenedStore } from '@/hooks/use-opened-store'
import { ServicesContext } from '@/hooks/use-services'
import type { Services } from '@/lib/services'

const routes = require.context('./app', true)

export function Root({ services }: { services: Services }) {
  const { store, failure, retry } = useOpenedStore(services)
  return (
    <ServicesContext value={services}>
      <AppShell>
        {store ? (
          <Provider store={store}>
            <ExpoRoot context={routes} />
          </Provider>
        ) : (
          failure && (
            <FailurePage
              title="Your deck did not open"
              error={failure.error}
              onRetry={retry}
            />
          )
        )}
      </AppShell>
    </ServicesContext>
  )
}
