import { useEffect } from 'react'
import { AppState, Platform } from 'react-native'

/**
 * Runs when the user has left the screen. Android also unmounts every screen,
 * out of sight, to rebuild them after a change of text size: that is not leaving.
 */
export function useOnLeave(onLeave: () => void): void {
  useEffect(
    () => () => {
      const rebuilding =
        Platform.OS === 'android' && AppState.currentState === 'background'
      if (!rebuilding) onLeave()
    },
    [onLeave],
  )
}
