import { HOUR_MS } from "@core/rules/time"

import { mailAlerts } from "../services/alerts/alertMail.service"
import { sweepAlerts } from "../services/alerts/alertSweep.service"
import type { Job } from "./schedule"

export const alertJobs: Job[] = [
  { name: "alert-mail", everyMs: 2000, run: mailAlerts },
  { name: "sweep-alerts", everyMs: HOUR_MS, run: sweepAlerts },
]
