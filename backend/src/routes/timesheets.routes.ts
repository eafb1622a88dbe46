import type { Endpoint } from "./handle"

export const timesheetEndpoints: Endpoint[] = []
