import type { Job } from "./schedule"

export const signInJobs: Job[] = []
