import { HOUR_MS } from "@core/rules/time"

import { sweepCodeAttempts } from "../services/signIn/codeAttempts.service"
import { sweepSessions } from "../services/signIn/session.service"
import type { Job } from "./schedule"

export const signInJobs: Job[] = [
  { name: "sweep codes", everyMs: HOUR_MS, run: sweepCodeAttempts },
  { name: "sweep tokens", everyMs: HOUR_MS, run: sweepSessions },
]
