import type { Endpoint } from "./handle"

export const historyEndpoints: Endpoint[] = []
