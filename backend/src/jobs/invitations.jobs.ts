import type { Job } from "./schedule"

export const invitationJobs: Job[] = []
