import { HOUR_MS, MINUTE_MS } from "@core/rules/time"

import { endImpossibleWaits, sweepAlerts } from "../services/alerts/alertSweep.service"
import { sendDueMail } from "../services/alerts/mailRun.service"
import { tellOfOutdatedOffers } from "../services/alerts/offerUpdates.service"
import { pushOverdueAlerts } from "../services/alerts/pushAlerts.service"
import type { Job } from "./schedule"

export const alertJobs: Job[] = [
  { name: "alert-waits", everyMs: MINUTE_MS, run: endImpossibleWaits },
  { name: "offer-updates", everyMs: 5000, irreversible: true, run: tellOfOutdatedOffers },
  { name: "overdue-pushes", everyMs: 5000, run: pushOverdueAlerts },
  { name: "alert-mail", everyMs: 1000, irreversible: true, run: sendDueMail },
  { name: "sweep-alerts", everyMs: HOUR_MS, irreversible: true, run: sweepAlerts },
]
