import type { AlertType } from "@core/rules/alertKinds"

import type { Tx } from "../../database/client"

interface SentAlert {
  type: AlertType
  refId: string
  userId: string
  seq: bigint
  /** The version of the shift that the mail or push described. */
  shiftVersion: number | null
}

const TELLS_OF_AN_OFFER: AlertType[] = ["offer", "offerChanged", "changed"]

/** Remembers which terms of an offer each person now holds outside the app. */
export async function recordAnnouncedOffers(db: Tx, sent: SentAlert[]): Promise<void> {
  const told = sent.filter(
    ({ type, shiftVersion }) => TELLS_OF_AN_OFFER.includes(type) && shiftVersion !== null,
  )
  if (told.length === 0) return
  await db.$executeRaw`
    INSERT INTO "AnnouncedOffer" AS known ("shiftId", "userId", "shiftVersion", "alertSeq")
    SELECT "shiftId", "userId", max(version), max(seq) FROM unnest(
      ${told.map(({ refId }) => refId)}::uuid[], ${told.map(({ userId }) => userId)}::uuid[],
      ${told.map(({ shiftVersion }) => shiftVersion)}::int[], ${told.map(({ seq }) => String(seq))}::bigint[]
    ) told ("shiftId", "userId", version, seq)
    GROUP BY 1, 2 ORDER BY 1, 2
    ON CONFLICT ("shiftId", "userId") DO UPDATE
    SET "shiftVersion" = greatest(known."shiftVersion", excluded."shiftVersion"),
      "alertSeq" = greatest(known."alertSeq", excluded."alertSeq")`
}

/**
 * Forgets the announcements that are out of date, and gives those whose holder must now be told:
 * they have not answered, and no other alert has told them.
 */
export function takeOutdatedOffers(
  tx: Tx,
  now: Date,
): Promise<{ shiftId: string; userIds: string[] }[]> {
  return tx.$queryRaw`
    WITH outdated AS (
      DELETE FROM "AnnouncedOffer" told USING "Shift" s
      WHERE s.id = told."shiftId"
        AND (s.version <> told."shiftVersion" OR s.status = 'cancelled' OR s."endsAt" <= ${now})
      RETURNING told.*, s.status, s."endsAt")
    SELECT told."shiftId", array_agg(told."userId"::text) AS "userIds"
    FROM outdated told JOIN "Offer" f USING ("shiftId", "userId")
    WHERE told."endsAt" > ${now} AND CASE WHEN told.status = 'cancelled'
        THEN f."closedBy" = 'cancelled' AND f."respondedAt" IS NULL ELSE f.status = 'pending' END
      AND NOT EXISTS (
        SELECT FROM "Notification" WHERE "userId" = told."userId" AND seq > told."alertSeq"
          AND "shiftId" = told."shiftId"
          AND type = CASE WHEN told.status = 'cancelled' THEN 'cancelled' ELSE 'changed' END)
    GROUP BY 1`
}
