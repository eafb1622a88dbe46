import { HOUR_MS } from "@core/rules/time"

import { sweepInvitations } from "../services/invitations/invitations.service"
import type { Job } from "./schedule"

export const invitationJobs: Job[] = [
  { name: "sweep invitations", everyMs: HOUR_MS, irreversible: true, run: sweepInvitations },
]
