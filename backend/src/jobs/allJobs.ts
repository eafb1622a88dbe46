import { alertJobs } from "./alerts.jobs"
import { chatJobs } from "./chat.jobs"
import { housekeepingJobs } from "./housekeeping.jobs"
import type { Job } from "./schedule"
import { shiftJobs } from "./shifts.jobs"
import { signInJobs } from "./signIn.jobs"
import { timesheetJobs } from "./timesheets.jobs"

export const allJobs: Job[] = [
  ...signInJobs,
  ...shiftJobs,
  ...timesheetJobs,
  ...alertJobs,
  ...chatJobs,
  ...housekeepingJobs,
]
