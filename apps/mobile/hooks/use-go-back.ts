import { type Href, useRouter } from 'expo-router'

/** A screen that a link opened has nothing behind it, and goes to `fallback`. */
export function useGoBack(fallback: Href = '/'): () => void {
  const router = useRouter()
  return () => (router.canGoBack() ? router.back() : router.replace(fallback))
}
