ALTER TABLE "Shift"
  ADD COLUMN "movedOrCutAt" TIMESTAMPTZ(3),
  ADD COLUMN "offeredToRole" BOOLEAN NOT NULL DEFAULT false;

CREATE TYPE "HistoryAudience" AS ENUM ('everyone', 'managers', 'web');

CREATE TABLE "HistoryEntry" (
  "id" UUID NOT NULL,
  "seq" BIGSERIAL NOT NULL,
  "orgId" UUID NOT NULL REFERENCES "Organisation" ("id"),
  "at" TIMESTAMPTZ(3) NOT NULL,
  "actorId" UUID,
  "aboutUserId" UUID,
  "shiftId" UUID REFERENCES "Shift" ("id") ON DELETE CASCADE,
  "timesheetId" UUID,
  "text" TEXT NOT NULL,
  "reason" TEXT,
  "audience" "HistoryAudience" NOT NULL DEFAULT 'everyone',
  CONSTRAINT "HistoryEntry_pkey" PRIMARY KEY ("id")
);
CREATE INDEX "HistoryEntry_shiftId_seq_idx" ON "HistoryEntry" ("shiftId", "seq");
CREATE INDEX "HistoryEntry_timesheetId_seq_idx" ON "HistoryEntry" ("timesheetId", "seq");
CREATE INDEX "HistoryEntry_aboutUserId_orgId_seq_idx" ON "HistoryEntry" ("aboutUserId", "orgId", "seq");

-- An entry may change only when the person that it is about has deleted their account, and it goes
-- with a deleted draft.
CREATE FUNCTION refuse_change_to_history() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM "User" WHERE id = OLD."aboutUserId" AND "deletedAt" IS NOT NULL)
    OR (OLD."shiftId" IS NOT NULL AND NOT EXISTS (SELECT FROM "Shift" WHERE id = OLD."shiftId"))
  THEN
    RETURN COALESCE(NEW, OLD);
  END IF;
  RAISE EXCEPTION 'History is append-only' USING ERRCODE = 'check_violation';
END $$;
CREATE TRIGGER "HistoryEntry_append_only" BEFORE UPDATE OR DELETE ON "HistoryEntry"
  FOR EACH ROW EXECUTE FUNCTION refuse_change_to_history();
