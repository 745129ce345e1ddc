import {
  DefaultTheme,
  type ErrorBoundaryProps,
  Stack,
  ThemeProvider,
} from 'expo-router'
import { FailurePage } from '@/components/app/failure-page'
import { usePalette } from '@/hooks/use-palette'
import { usePurge } from '@/hooks/use-purge'
import { useSyncSchedule } from '@/hooks/use-sync'

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return (
    <FailurePage
      title="This screen could not be shown"
      error={error}
      onRetry={retry}
    />
  )
}

export default function RootLayout() {
  const { background } = usePalette()
  usePurge()
  useSyncSchedule()
  return (
    // The navigator's own ground is grey, and would flash between screens.
    <ThemeProvider
      value={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background },
      }}
    >
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  )
}
