import type { Endpoint } from "./handle"

export const signInEndpoints: Endpoint[] = []
