import { createContext, useContext } from "react"

import type { Gateways } from "@/services/gateways/gateways"

export const GatewaysContext = createContext<Gateways | null>(null)

export function useGateways(): Gateways {
  const gateways = useContext(GatewaysContext)
  if (!gateways) throw new Error("useGateways needs Providers above it")
  return gateways
}
