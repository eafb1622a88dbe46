import type { SocketGateway } from "@/services/gateways/socket"

import { useGateways } from "./useGateways"

export function useSocket(): SocketGateway {
  return useGateways().socket
}
