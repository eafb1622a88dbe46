import { orgRoutes } from "@core/contract/orgs"

import { hideOrganisation, leave } from "../services/members/departure.service"
import { findByJoinCode, join } from "../services/orgs/joining.service"
import {
  createOrg,
  listJobRoles,
  mayCreateOrg,
  readOrg,
  replaceJoinCode,
} from "../services/orgs/orgs.service"
import { editOrg, readSettings } from "../services/orgs/orgSettings.service"
import { type Endpoint, handle } from "./handle"

export const orgEndpoints: Endpoint[] = [
  handle(orgRoutes.createOrg, ({ ctx, caller, newId, body }) =>
    createOrg(ctx, caller.userId, newId, body),
  ),
  handle(orgRoutes.readNewOrgRule, async ({ ctx, caller }) => ({
    allowed: await mayCreateOrg(ctx.db, ctx, caller.userId),
  })),
  handle(orgRoutes.readOrg, ({ ctx, orgId }) => readOrg(ctx.db, orgId)),
  handle(orgRoutes.readSettings, ({ ctx, orgId }) => readSettings(ctx.db, orgId)),
  handle(orgRoutes.editOrg, ({ ctx, orgId, body }) => editOrg(ctx, orgId, body)),
  handle(orgRoutes.replaceJoinCode, ({ ctx, orgId, newId }) => replaceJoinCode(ctx, orgId, newId)),
  handle(orgRoutes.listJobRoles, ({ ctx, orgId, query }) => listJobRoles(ctx.db, orgId, query)),
  handle(orgRoutes.previewJoin, ({ ctx, caller, body }) =>
    findByJoinCode(ctx, caller, body.joinCode),
  ),
  handle(orgRoutes.join, ({ ctx, caller, body }) => join(ctx, caller, body)),
  handle(orgRoutes.hideOrg, ({ ctx, caller, membership }) =>
    hideOrganisation(ctx, caller.userId, membership),
  ),
  handle(orgRoutes.leave, ({ ctx, caller, orgId }) => leave(ctx, caller, orgId)),
]
