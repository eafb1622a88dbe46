ALTER TABLE "Membership"
  ADD COLUMN "name" TEXT NOT NULL DEFAULT '',
  ADD COLUMN "displayName" TEXT NOT NULL DEFAULT '',
  ADD COLUMN "payrollId" TEXT,
  ADD COLUMN "hidden" BOOLEAN NOT NULL DEFAULT false,
  ADD CONSTRAINT "Membership_hidden_only_when_inactive" CHECK (NOT ("hidden" AND "active"));

ALTER TABLE "Organisation" ADD COLUMN "isSample" BOOLEAN NOT NULL DEFAULT false;

-- A name with nothing visible in it counts as not given.
UPDATE "User" SET "name" = ''
WHERE "name" ~ '^[\s\u00a0\u00ad\u034f\u115f\u1160\u180e\u2000-\u200f\u2028-\u202f\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\ufeff\uffa0]+$';

-- Each organisation starts from the name that it already saw. A leaver had no search key, and keys
-- now leave out apostrophes, invisible marks and a closing number such as " (2)".
UPDATE "Membership" m SET
  "name" = u."name",
  "displayName" = coalesce(nullif(u."name", ''), 'Unnamed member'),
  "nameKey" = CASE WHEN u."deletedAt" IS NOT NULL OR u."name" = '' THEN '' ELSE btrim(regexp_replace(
    coalesce(nullif(m."nameKey", ''), lower(normalize(u."name", NFKD))),
    '[\u0027\u0060\u00ad\u02bb\u02bc\u0300-\u036f\u200b-\u200f\u2018\u2019\u202a-\u202e\u2060-\u206f\ufeff]| \(\d{1,6}\)$',
    '', 'g')) END
FROM "User" u WHERE u."id" = m."userId";

-- People who share a name are numbered in the order that they joined.
UPDATE "Membership" m
SET "displayName" = regexp_replace(m."displayName", ' \(\d{1,6}\)$', '') || ' (' || n."number" || ')'
FROM (
  SELECT "orgId", "userId", count(*) OVER namesakes AS "total",
    row_number() OVER (namesakes ORDER BY "joinedAt", "userId") AS "number"
  FROM "Membership" JOIN "User" ON "id" = "userId" AND "deletedAt" IS NULL
  WINDOW namesakes AS (PARTITION BY "orgId", "nameKey")
) n
WHERE n."total" > 1 AND n."orgId" = m."orgId" AND n."userId" = m."userId";
