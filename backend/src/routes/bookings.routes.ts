import type { Endpoint } from "./handle"

export const bookingEndpoints: Endpoint[] = []
