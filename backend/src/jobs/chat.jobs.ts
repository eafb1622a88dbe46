import type { Job } from "./schedule"

export const chatJobs: Job[] = []
