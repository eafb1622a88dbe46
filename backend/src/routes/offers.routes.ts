import type { Endpoint } from "./handle"

export const offerEndpoints: Endpoint[] = []
