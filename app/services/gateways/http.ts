import { type ApisauceConfig, type ApisauceInstance, create } from "apisauce"

import { API_URL, REQUEST_TIMEOUT_MS } from "@/config/server"

export type HttpGateway = ApisauceInstance

export function createHttp(config?: Partial<ApisauceConfig>): HttpGateway {
  return create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS, ...config })
}
