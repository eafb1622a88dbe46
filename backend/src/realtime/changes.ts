import type { Topic } from "@core/contract/socket"

import type { Context } from "../context"
import type { Hub } from "./hub"
import type { Change } from "./signals"

/** Sends each affected user one `data.changed`, however many changes touched them. */
export async function deliverChanges({ db }: Context, hub: Hub, changes: Change[]): Promise<void> {
  const named = (part: "managersOf" | "membersOf" | "offeredShift"): string[] => [
    ...new Set(changes.flatMap((change) => change[part] ?? [])),
  ]
  const groups = await db.$queryRaw<{ part: string; id: string; userIds: string[] }[]>`
    SELECT part, id, array_agg("userId"::text) AS "userIds" FROM (
      SELECT 'managersOf' AS part, "orgId" AS id, "userId" FROM "Membership"
      WHERE "orgId" = ANY (${named("managersOf")}::uuid[]) AND role = 'manager' AND active
      UNION ALL
      SELECT 'membersOf', "orgId", "userId" FROM "Membership"
      WHERE "orgId" = ANY (${named("membersOf")}::uuid[])
      UNION ALL
      SELECT 'offeredShift', "shiftId", "userId" FROM "Offer"
      WHERE "shiftId" = ANY (${named("offeredShift")}::uuid[])
    ) audience GROUP BY part, id`

  const topicsByUser = new Map<string, Set<Topic>>()
  for (const change of changes) {
    const reached = groups.filter(({ part, id }) => change[part as keyof Change] === id)
    for (const userId of [change, ...reached].flatMap(({ userIds }) => userIds ?? [])) {
      const topics = topicsByUser.get(userId) ?? new Set()
      change.topics.forEach((topic) => topics.add(topic))
      topicsByUser.set(userId, topics)
    }
  }
  for (const [userId, topics] of topicsByUser) {
    hub.send([userId], { type: "data.changed", topics: [...topics] })
  }
}
