import { HOUR_MS } from "@core/rules/time"

import { sweepCodeAttempts } from "../services/signIn/codeAttempts.service"
import { sweepDeviceKeys } from "../services/signIn/deviceKeys.service"
import { sweepSessions } from "../services/signIn/session.service"
import type { Job } from "./schedule"

export const signInJobs: Job[] = [
  { name: "sweep codes", everyMs: HOUR_MS, irreversible: true, run: sweepCodeAttempts },
  { name: "sweep tokens", everyMs: HOUR_MS, irreversible: true, run: sweepSessions },
  { name: "sweep device keys", everyMs: HOUR_MS, irreversible: true, run: sweepDeviceKeys },
]
