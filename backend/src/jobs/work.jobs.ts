import { mailAlerts } from "../services/alertMail.service"
import { completeEndedShifts, sendReminders } from "../services/shiftEnds.service"
import type { Job } from "./schedule"

export const workJobs: Job[] = [
  { name: "complete-shifts", everyMs: 30_000, run: completeEndedShifts },
  { name: "reminders", everyMs: 30_000, run: sendReminders },
  { name: "alert-mail", everyMs: 2000, run: mailAlerts },
]
