import { sendReminders } from "../services/timesheets/reminders.service"
import type { Job } from "./schedule"

export const timesheetJobs: Job[] = [
  { name: "reminders", everyMs: 30_000, irreversible: true, run: sendReminders },
]
