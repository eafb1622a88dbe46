import type { Job } from "./schedule"

export const workJobs: Job[] = []
