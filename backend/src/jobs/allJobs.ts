import { alertJobs } from "./alerts.jobs"
import { chatJobs } from "./chat.jobs"
import { housekeepingJobs } from "./housekeeping.jobs"
import { invitationJobs } from "./invitations.jobs"
import type { Job } from "./schedule"
import { shiftJobs } from "./shifts.jobs"
import { signInJobs } from "./signIn.jobs"
import { timesheetJobs } from "./timesheets.jobs"

export const allJobs: Job[] = [
  ...signInJobs,
  ...shiftJobs,
  ...timesheetJobs,
  ...alertJobs,
  ...invitationJobs,
  ...chatJobs,
  ...housekeepingJobs,
]
