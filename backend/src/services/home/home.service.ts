import type { Context } from "../../context"
import type { Actor } from "../shared/actor"
import {
  type ManagerHome,
  selectManagerHome,
  selectStaffHome,
  type StaffHome,
} from "./home.queries"

export function readStaffHome({ db, clock }: Context, viewer: Actor): Promise<StaffHome> {
  return selectStaffHome(db, clock.now(), viewer)
}

export function readManagerHome(
  { db, clock }: Context,
  viewer: Actor & { timezone: string },
): Promise<ManagerHome> {
  return selectManagerHome(db, clock.now(), viewer)
}
