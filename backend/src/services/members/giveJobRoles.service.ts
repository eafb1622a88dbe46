import type { z } from "zod"

import type { memberRoutes } from "@core/contract/members"

import type { Context } from "../../context"
import { announce } from "../../realtime/signals"
import { notFound } from "../../refusal"
import { recordHistory } from "../history/history.service"
import { offerOpenShifts } from "../offers/roleOffers.service"
import type { Actor } from "../shared/actor"
import { transact } from "../shared/transaction"
import { addJobRolesToMany } from "./members.queries"
import { jobRolesGivenLine, jobRolesGivenText } from "./memberWording"
import { jobRolesToGive, lockTeamAs, tell } from "./teamEditor"

export function giveJobRoles(
  ctx: Context,
  actor: Actor,
  { userIds, jobRoles }: z.output<typeof memberRoutes.giveJobRoles.body>,
): Promise<{ changed: number }> {
  const { orgId } = actor
  return transact(ctx, async (tx, now) => {
    const editor = await lockTeamAs(tx, actor)
    const given = await jobRolesToGive(tx, orgId, jobRoles)
    const members = await tx.membership.findMany({
      where: { orgId, userId: { in: userIds }, leftAt: null },
      select: { userId: true, active: true, jobRoles: true },
    })
    if (members.length < new Set(userIds).size) throw notFound()

    const gains = members
      .map(({ userId, active, jobRoles: held }) => ({
        userId,
        active,
        names: given.filter(({ id }) => !held.includes(id)).map(({ name }) => name),
      }))
      .filter(({ names }) => names.length > 0)
    await addJobRolesToMany(
      tx,
      orgId,
      gains.map(({ userId }) => userId),
      jobRoles,
    )
    await recordHistory(
      tx,
      now,
      gains.map(({ userId, names }) => ({
        orgId,
        actorId: actor.userId,
        aboutUserId: userId,
        text: jobRolesGivenLine(names),
      })),
    )

    const told = gains.filter(({ active }) => active).map(({ userId }) => userId)
    await announce(tx, { topics: ["me"], userIds: told })
    await announce(tx, { topics: ["members"], managersOf: orgId })
    await tell(
      tx,
      now,
      editor,
      told,
      jobRolesGivenText(
        given.map(({ name }) => name),
        editor,
      ),
    )
    await offerOpenShifts(tx, now, { orgId, userIds: told })
    return { changed: gains.length }
  })
}
