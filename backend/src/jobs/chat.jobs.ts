import { eraseExpiredShares } from "../services/chat/shares.service"
import { sweepUploads } from "../services/chat/uploads.service"
import type { Job } from "./schedule"

export const chatJobs: Job[] = [
  { name: "expired-shares", everyMs: 5000, run: eraseExpiredShares },
  { name: "discarded-uploads", everyMs: 5000, run: sweepUploads },
  { name: "cut-off-uploads", everyMs: 3_600_000, run: ({ files }) => files.sweepIncoming() },
]
