import type { Endpoint } from "./handle"

export const chatEndpoints: Endpoint[] = []
