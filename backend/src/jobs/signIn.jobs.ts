import { HOUR_MS } from "@core/rules/time"

import { sweepLedgers } from "../services/codeLedger.service"
import { sweepSessions } from "../services/session.service"
import type { Job } from "./schedule"

export const signInJobs: Job[] = [
  { name: "sweep codes", everyMs: HOUR_MS, run: sweepLedgers },
  { name: "sweep tokens", everyMs: HOUR_MS, run: sweepSessions },
]
