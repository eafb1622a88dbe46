import type { ListPreview, ListRow } from "@core/contract/invitations"
import { suggestAddress } from "@core/rules/addressTypos"

import type { Context } from "../../context"
import type { Actor } from "../shared/actor"
import { type Limit, spend } from "../shared/limits"
import { readPeople } from "./readPeople"
import { screenInvitees } from "./screening"

/** Reading the largest workbook takes the server a second or more. */
const PREVIEWS: Limit = {
  name: "list",
  points: 150,
  seconds: 600,
  scaled: true,
  message: "Too many lists were read.",
}

const MAX_SUGGESTIONS = 10

function typoNotes(rows: ListRow[]): string[] {
  return rows
    .flatMap(({ line, email, status }) => {
      const meant = status === "ready" && email && suggestAddress(email)
      return meant ? [`Line ${line} has ${email}. Did you mean ${meant}?`] : []
    })
    .slice(0, MAX_SUGGESTIONS)
}

export async function previewList(
  ctx: Context,
  { orgId, userId }: Actor,
  receive: () => Promise<Buffer>,
): Promise<ListPreview> {
  await spend(ctx, PREVIEWS, userId)
  const bytes = await receive()
  const roles = await ctx.db.jobRole.findMany({ where: { orgId, archived: false } })
  const list = await readPeople(bytes, roles)
  const objectionTo = await screenInvitees(ctx.db, ctx.clock.now(), orgId)

  const rows = list.rows.map((row): ListRow => {
    const objection = row.email && !row.problem && objectionTo({ ...row, email: row.email })
    if (!objection) return row
    const isKnown = ["member", "invited", "repeated"].includes(objection.kind)
    return { ...row, problem: objection.message, status: isKnown ? "known" : "problem" }
  })
  return { rows, notes: [...list.notes, ...typoNotes(rows)] }
}
