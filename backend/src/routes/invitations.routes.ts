import type { Endpoint } from "./handle"

export const invitationEndpoints: Endpoint[] = []
