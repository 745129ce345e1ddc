// First, because the router reads the page's address as it loads.
import { switches } from './switches'
import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { Root } from '@/root'
import { showNotice } from './notice'
import { becomeOnlyTab } from './only-tab'
import { fillDeck } from './sample/fill-deck'
import { services } from './services'
import { serveStoredFiles } from './stand-ins/stored-files'
import { rememberAccess } from './stand-ins/system-settings'

// For the console, and for benchmarks that time the bare services beside the app.
Object.assign(globalThis, { services })

function App() {
  return <Root services={services} />
}

async function start() {
  rememberAccess(switches)
  await Promise.all([becomeOnlyTab(), serveStoredFiles()])
  if (switches.sample !== undefined) {
    showNotice('Tearing paper for the sample deck…')
    await fillDeck(services, switches)
  }
  registerRootComponent(App)
}

start().catch((error: unknown) => {
  showNotice(`Tornleaf could not start. ${String(error)}`)
})
