import { readFileSync } from "node:fs"
import { join } from "node:path"

import { migrationNames } from "../../database/migrationNames"
import { createPglite } from "../../database/pglite"
import { MIGRATIONS_DIR } from "../../paths"
import { afterTest } from "../support/scratch"

const LAST_OF_FIRST_RELEASE = 5

/** Ada left on the 3rd and rejoined on the 5th. Bo left on the 3rd. Each has four messages. */
const FIRST_RELEASE_ROWS = `
  INSERT INTO "Organisation" VALUES (md5('org')::uuid, 'Sample', 'AAAAAAAA', 'UTC', 'GBP', now());
  INSERT INTO "User" (id, email, name, "createdAt")
    SELECT md5(name)::uuid, lower(name) || '@example.com', name, now()
    FROM unnest(ARRAY['Ada', 'Bo', 'Morgan']) name;
  INSERT INTO "Membership" ("orgId", "userId", role, active, "joinedAt", "leftAt") VALUES
    (md5('org')::uuid, md5('Morgan')::uuid, 'manager', true, '2027-01-01', NULL),
    (md5('org')::uuid, md5('Ada')::uuid, 'staff', true, '2027-03-05', NULL),
    (md5('org')::uuid, md5('Bo')::uuid, 'staff', false, '2027-01-01', '2027-03-03');
  INSERT INTO "Conversation" (id, "orgId", title, "staffId", "lastSeq", "createdAt", "activeAt")
    SELECT md5(name)::uuid, md5('org')::uuid, 'Managers', md5(name)::uuid, 4, now(), now()
    FROM unnest(ARRAY['Ada', 'Bo']) name;
  INSERT INTO "Message" (id, "conversationId", seq, "senderId", "clientId", text, "sentAt")
    SELECT gen_random_uuid(), md5(name)::uuid, seq,
      md5(CASE seq WHEN 1 THEN name ELSE 'Morgan' END)::uuid, seq::text, 'Hello', day::timestamptz
    FROM unnest(ARRAY['Ada', 'Bo']) name,
      unnest(ARRAY['2027-03-01', '2027-03-02', '2027-03-04', '2027-03-06']) WITH ORDINALITY sent(day, seq)`

test("those whom the first release took out of their own conversation are put back", async () => {
  const db = await createPglite()
  afterTest(() => db.close())
  for (const [index, name] of migrationNames().entries()) {
    if (index === LAST_OF_FIRST_RELEASE) await db.exec(FIRST_RELEASE_ROWS)
    await db.exec(readFileSync(join(MIGRATIONS_DIR, `${name}.sql`), "utf8"))
  }
  const { rows } = await db.query(`
    SELECT u.name, 4 - cm."readSeq" AS unread, ARRAY(
      SELECT seq FROM "Message"
      WHERE "conversationId" = cm."conversationId" AND u.id <> ALL ("withheldFrom") ORDER BY seq) AS sees
    FROM "ConversationMember" cm JOIN "User" u ON u.id = cm."userId" ORDER BY u.name`)
  expect(rows).toEqual([
    { name: "Ada", unread: 1, sees: [1, 4] },
    { name: "Bo", unread: 0, sees: [1, 2] },
  ])
})
