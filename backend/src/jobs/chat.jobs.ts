import { eraseExpiredShares } from "../services/chat/shares.service"
import { sweepUploads } from "../services/chat/uploads.service"
import type { Job } from "./schedule"

export const chatJobs: Job[] = [
  // A position must not outlive its share, so this one runs even when the clock is in doubt.
  { name: "expired-shares", everyMs: 5000, run: eraseExpiredShares },
  { name: "discarded-uploads", everyMs: 5000, irreversible: true, run: sweepUploads },
  { name: "cut-off-uploads", everyMs: 3_600_000, run: ({ files }) => files.sweepIncoming() },
]
