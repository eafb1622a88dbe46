import { completeEndedShifts } from "../services/shifts/shiftEnds.service"
import type { Job } from "./schedule"

export const shiftJobs: Job[] = [
  { name: "complete-shifts", everyMs: 30_000, run: completeEndedShifts, irreversible: true },
]
