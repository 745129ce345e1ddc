import { createContext, use } from 'react'
import type { Services } from '@/lib/services'

export const ServicesContext = createContext<Services | null>(null)

/** For what cannot live in Redux: picture addresses, zoom references, keep-awake. */
export function useServices(): Services {
  const services = use(ServicesContext)
  if (!services) throw new Error('useServices was called outside Root')
  return services
}
