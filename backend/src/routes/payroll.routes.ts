import type { Endpoint } from "./handle"

export const payrollEndpoints: Endpoint[] = []
