import type { Endpoint } from "./handle"

export const orgEndpoints: Endpoint[] = []
