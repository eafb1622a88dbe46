import type { Endpoint } from "./handle"

export const availabilityEndpoints: Endpoint[] = []
