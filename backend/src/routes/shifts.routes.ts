import type { Endpoint } from "./handle"

export const shiftEndpoints: Endpoint[] = []
