import type { Endpoint } from "./handle"

export const accountEndpoints: Endpoint[] = []
