import type { Page } from "@core/contract/common"
import type { MemberShiftList, MemberSummary } from "@core/contract/members"

import type { Context } from "../../context"
import { readAvailability } from "../availability/availability.service"
import type { Actor } from "../shared/actor"
import { type PageRequest, toPage } from "../shared/paging"
import { readMember } from "./members.service"
import { type MemberShiftRow, selectMemberFigures, selectMemberShifts } from "./memberWork.queries"

export async function readMemberSummary(
  { db, clock }: Context,
  member: Actor & { timezone: string },
): Promise<MemberSummary> {
  const now = clock.now()
  const { active } = await readMember(db, member.orgId, member.userId)
  // Date exceptions are shared by a person's organisations, so one that let them go sees none.
  const availability = active
    ? await readAvailability(db, now, member)
    : { weekly: [], exceptions: [] }
  return { ...(await selectMemberFigures(db, now, member)), availability }
}

export async function listMemberShifts(
  { db, clock }: Context,
  member: Actor,
  query: PageRequest & { show: MemberShiftList },
): Promise<Page<MemberShiftRow>> {
  await readMember(db, member.orgId, member.userId)
  const rows = await selectMemberShifts(db, clock.now(), member, query)
  return toPage(rows, query.limit, ({ bookedFrom, bookingId }) => [bookedFrom, bookingId])
}
