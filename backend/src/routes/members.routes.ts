import { memberRoutes } from "@core/contract/members"

import { giveJobRoles } from "../services/members/giveJobRoles.service"
import { editMember } from "../services/members/memberChanges.service"
import { listMembers, readMember } from "../services/members/members.service"
import { listMemberShifts, readMemberSummary } from "../services/members/memberWork.service"
import { type Endpoint, handle } from "./handle"

export const memberEndpoints: Endpoint[] = [
  handle(memberRoutes.listMembers, ({ ctx, orgId, query }) => listMembers(ctx.db, orgId, query)),
  handle(memberRoutes.readMember, ({ ctx, orgId, params }) =>
    readMember(ctx.db, orgId, params.userId),
  ),
  handle(memberRoutes.readMemberSummary, ({ ctx, membership, params }) =>
    readMemberSummary(ctx, { ...membership, userId: params.userId }),
  ),
  handle(memberRoutes.listMemberShifts, ({ ctx, orgId, params, query }) =>
    listMemberShifts(ctx, { orgId, userId: params.userId }, query),
  ),
  handle(memberRoutes.editMember, ({ ctx, caller, orgId, params, body }) =>
    editMember(ctx, { orgId, userId: caller.userId }, params.userId, body),
  ),
  handle(memberRoutes.giveJobRoles, ({ ctx, caller, orgId, body }) =>
    giveJobRoles(ctx, { orgId, userId: caller.userId }, body),
  ),
]
