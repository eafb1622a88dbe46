import type { Endpoint } from "./handle"

export const homeEndpoints: Endpoint[] = []
