import { registerRootComponent } from 'expo'
import { deviceServices } from '@/device'
import { Root } from '@/root'

function App() {
  return <Root services={deviceServices} />
}

registerRootComponent(App)
