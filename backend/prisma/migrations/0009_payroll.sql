ALTER TABLE "Timesheet"
  ADD COLUMN "correctionCount" INTEGER NOT NULL DEFAULT 0,
  ADD COLUMN "enteredByManager" BOOLEAN NOT NULL DEFAULT false,
  ADD COLUMN "resubmitted" BOOLEAN NOT NULL DEFAULT false;

-- Until now only a new submission raised the version.
UPDATE "Timesheet" SET "resubmitted" = true WHERE "status" = 'submitted' AND "version" > 1;

CREATE TABLE "TimesheetRevision" (
  "id" UUID PRIMARY KEY,
  "timesheetId" UUID NOT NULL REFERENCES "Timesheet" ON DELETE RESTRICT ON UPDATE CASCADE,
  "number" INTEGER NOT NULL,
  "start" TIMESTAMPTZ(3) NOT NULL,
  "end" TIMESTAMPTZ(3) NOT NULL,
  "breakMin" INTEGER NOT NULL,
  "drivingMin" INTEGER,
  "paidMinutes" INTEGER NOT NULL,
  "payRate" INTEGER NOT NULL,
  "reason" TEXT NOT NULL DEFAULT '',
  "createdBy" UUID NOT NULL REFERENCES "User",
  "createdAt" TIMESTAMPTZ(3) NOT NULL,
  CONSTRAINT "TimesheetRevision_corrected_with_reason" CHECK ("number" = 0 OR "reason" <> '')
);
CREATE UNIQUE INDEX "TimesheetRevision_timesheetId_number_key"
  ON "TimesheetRevision" ("timesheetId", "number");

CREATE TRIGGER "TimesheetRevision_locked" BEFORE UPDATE OR DELETE ON "TimesheetRevision"
  FOR EACH ROW EXECUTE FUNCTION refuse_change_to_approved_sheet();

-- An approved timesheet stays locked, but for its figures moving from one stored revision to the next.
CREATE FUNCTION allow_only_corrections() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  figures CONSTANT text[] :=
    ARRAY['start', 'end', 'breakMin', 'drivingMin', 'paidMinutes', 'payRate', 'correctionCount'];
BEGIN
  IF TG_OP = 'UPDATE' AND NEW."correctionCount" = OLD."correctionCount" + 1
    AND to_jsonb(NEW) - figures = to_jsonb(OLD) - figures
    AND 2 = (
      SELECT count(*) FROM "TimesheetRevision" r, (SELECT OLD.* UNION ALL SELECT NEW.*) t
      WHERE r."timesheetId" = OLD."id" AND r."number" = t."correctionCount"
        AND (r."start", r."end", r."breakMin", r."drivingMin", r."paidMinutes", r."payRate")
          IS NOT DISTINCT FROM
          (t."start", t."end", t."breakMin", t."drivingMin", t."paidMinutes", t."payRate"))
  THEN
    RETURN NEW;
  END IF;
  RAISE EXCEPTION 'An approved timesheet is locked' USING ERRCODE = 'check_violation';
END $$;
DROP TRIGGER "Timesheet_locked_once_approved" ON "Timesheet";
CREATE TRIGGER "Timesheet_locked_once_approved" BEFORE UPDATE OR DELETE ON "Timesheet"
  FOR EACH ROW WHEN (OLD."status" = 'approved') EXECUTE FUNCTION allow_only_corrections();

CREATE TABLE "PayRun" (
  "id" UUID PRIMARY KEY,
  "orgId" UUID NOT NULL REFERENCES "Organisation",
  "number" INTEGER NOT NULL,
  "from" TEXT,
  "to" TEXT NOT NULL,
  "timesheets" INTEGER NOT NULL DEFAULT 0,
  "late" INTEGER NOT NULL DEFAULT 0,
  "corrections" INTEGER NOT NULL DEFAULT 0,
  "paidMinutes" INTEGER NOT NULL DEFAULT 0,
  "pay" BIGINT NOT NULL DEFAULT 0,
  "closedBy" UUID NOT NULL REFERENCES "User",
  "closedAt" TIMESTAMPTZ(3) NOT NULL,
  "reopenedAt" TIMESTAMPTZ(3)
);
CREATE UNIQUE INDEX "PayRun_orgId_number_key" ON "PayRun" ("orgId", "number");

CREATE TABLE "PayRunRow" (
  "payRunId" UUID NOT NULL REFERENCES "PayRun" ON DELETE RESTRICT ON UPDATE CASCADE,
  "position" INTEGER NOT NULL,
  "timesheetId" UUID NOT NULL REFERENCES "Timesheet",
  "correction" INTEGER NOT NULL,
  "userId" UUID NOT NULL REFERENCES "User",
  "name" TEXT NOT NULL,
  "email" TEXT,
  "payrollId" TEXT,
  "approverId" UUID REFERENCES "User",
  "approver" TEXT,
  "roleName" TEXT NOT NULL,
  "title" TEXT NOT NULL,
  "date" TEXT NOT NULL,
  "timezone" TEXT NOT NULL,
  "start" TIMESTAMPTZ(3) NOT NULL,
  "end" TIMESTAMPTZ(3) NOT NULL,
  "breakMin" INTEGER NOT NULL,
  "paidMinutes" INTEGER NOT NULL,
  "drivingMin" INTEGER NOT NULL,
  "payRate" INTEGER NOT NULL,
  "pay" BIGINT NOT NULL,
  PRIMARY KEY ("payRunId", "position")
);
-- No timesheet or correction is ever in two pay runs.
CREATE UNIQUE INDEX "PayRunRow_timesheetId_correction_key"
  ON "PayRunRow" ("timesheetId", "correction");
CREATE INDEX "PayRunRow_userId_idx" ON "PayRunRow" ("userId");
CREATE INDEX "PayRunRow_approverId_idx" ON "PayRunRow" ("approverId");

CREATE TABLE "LateHours" (
  "timesheetId" UUID PRIMARY KEY REFERENCES "Timesheet",
  "orgId" UUID NOT NULL REFERENCES "Organisation",
  "paidRevision" INTEGER
);
CREATE INDEX "LateHours_orgId_idx" ON "LateHours" ("orgId");

-- These hold only claims that are still open or were closed by hand, and none of the paid history.
DROP INDEX "Booking_to_remind";
CREATE INDEX "Booking_to_remind" ON "Booking" ("endsAt")
  WHERE NOT "hoursIn" AND "didNotWorkAt" IS NULL AND "remindersSent" < 2
    AND ("cancelledAt" IS NULL OR "cancelledAt" >= "startsAt");
CREATE INDEX "Booking_open_claims" ON "Booking" ("orgId", "endsAt")
  WHERE NOT "hoursIn" AND "didNotWorkAt" IS NULL
    AND ("cancelledAt" IS NULL OR "cancelledAt" >= "startsAt");
CREATE INDEX "Booking_did_not_work" ON "Booking" ("orgId", "didNotWorkAt", "id")
  WHERE "didNotWorkAt" IS NOT NULL;
