import { chatJobs } from "./chat.jobs"
import { housekeepingJobs } from "./housekeeping.jobs"
import type { Job } from "./schedule"
import { signInJobs } from "./signIn.jobs"
import { workJobs } from "./work.jobs"

export const allJobs: Job[] = [...signInJobs, ...workJobs, ...chatJobs, ...housekeepingJobs]
