import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import type { ScreenLock } from '@/lib/services'

let requests = 0

export const screenLock: ScreenLock = {
  keepAwake() {
    // A tag each, so that one caller's release does not end another's hold.
    const tag = `tornleaf-${++requests}`
    // A refusal only lets the screen dim, which is no reason to stop the work.
    const ignore = () => undefined
    const held = activateKeepAwakeAsync(tag).catch(ignore)
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(ignore)
  },
}
