import type { ShiftRow } from "./shifts.queries"

/** One edit of a shift, as the steps that pass it on to bookings and offers need to know it. */
export interface ShiftEdit {
  before: ShiftRow
  after: ShiftRow
  actorId: string
  /** Opens every alert about the edit: "Gala dinner, … has been changed by Morgan." */
  headline: string
  reason: string | undefined
}
