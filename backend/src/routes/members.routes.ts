import type { Endpoint } from "./handle"

export const memberEndpoints: Endpoint[] = []
