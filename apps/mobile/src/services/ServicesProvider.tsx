import { createContext, type PropsWithChildren, type ReactNode } from 'react'

import type { Services } from './Services'
import { useRequiredContext } from './useRequiredContext'

const ServicesContext = createContext<Services | null>(null)

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  return <ServicesContext value={services}>{children}</ServicesContext>
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider')
}
