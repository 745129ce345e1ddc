import './global.css'
import { ExpoRoot } from 'expo-router'
import { AppShell } from '@/components/app/app-shell'
import { ServicesContext } from '@/hooks/use-services'
import type { Services } from '@/lib/services'

const routes = require.context('./app')

export function Root({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <AppShell>
        <ExpoRoot context={routes} />
      </AppShell>
    </ServicesContext>
  )
}
