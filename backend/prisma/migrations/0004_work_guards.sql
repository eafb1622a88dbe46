CREATE EXTENSION IF NOT EXISTS btree_gist;

ALTER TABLE "Shift"
  ADD CONSTRAINT "Shift_places_in_range" CHECK ("places" BETWEEN 1 AND 50),
  ADD CONSTRAINT "Shift_rates_not_negative" CHECK ("payRate" >= 0 AND "chargeRate" >= 0),
  ADD CONSTRAINT "Shift_lasts_up_to_a_day"
    CHECK ("endsAt" > "startsAt" AND "endsAt" - "startsAt" <= interval '24 hours');

ALTER TABLE "Offer" ADD CONSTRAINT "Offer_reason_only_when_closed"
  CHECK ("closedBy" IS NULL OR "status" IN ('notSelected', 'withdrawn'));

-- Ranges leave out their end, so 08:00-12:00 and 12:00-16:00 do not clash.
ALTER TABLE "Booking"
  ADD CONSTRAINT "Booking_ends_after_start" CHECK ("endsAt" > "startsAt"),
  ADD CONSTRAINT "Booking_rate_not_negative" CHECK ("payRate" >= 0),
  ADD CONSTRAINT "Booking_one_place_at_a_time"
    EXCLUDE USING gist ("userId" WITH =, tstzrange("startsAt", "endsAt") WITH &&)
    WHERE ("cancelledAt" IS NULL);
CREATE UNIQUE INDEX "Booking_one_live_per_shift" ON "Booking" ("shiftId", "userId")
  WHERE "cancelledAt" IS NULL;

ALTER TABLE "Timesheet"
  ADD CONSTRAINT "Timesheet_lasts_up_to_a_day"
    CHECK ("end" > "start" AND "end" - "start" <= interval '24 hours'),
  ADD CONSTRAINT "Timesheet_minutes_add_up" CHECK (
    "breakMin" >= 0 AND "paidMinutes" > 0
    AND "end" - "start" = ("paidMinutes" + "breakMin") * interval '1 minute'),
  ADD CONSTRAINT "Timesheet_driving_in_range" CHECK ("drivingMin" BETWEEN 0 AND 600),
  ADD CONSTRAINT "Timesheet_rate_not_negative" CHECK ("payRate" >= 0),
  ADD CONSTRAINT "Timesheet_returned_with_reason"
    CHECK ("status" <> 'returned' OR "returnReason" IS NOT NULL),
  ADD CONSTRAINT "Timesheet_minutes_paid_once"
    EXCLUDE USING gist ("userId" WITH =, "orgId" WITH =, tstzrange("start", "end") WITH &&)
    WHERE ("status" IN ('submitted', 'approved'));

CREATE FUNCTION refuse_change_to_approved_sheet() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'An approved timesheet is locked' USING ERRCODE = 'check_violation';
END $$;
CREATE TRIGGER "Timesheet_locked_once_approved" BEFORE UPDATE OR DELETE ON "Timesheet"
  FOR EACH ROW WHEN (OLD."status" = 'approved') EXECUTE FUNCTION refuse_change_to_approved_sheet();

ALTER TABLE "Availability" ADD CONSTRAINT "Availability_weekday_in_range"
  CHECK ("weekday" BETWEEN 0 AND 6);

-- Each of these holds only work in hand, so reading it costs the same however long the history.
CREATE INDEX "Shift_upcoming" ON "Shift" ("orgId", "startsAt", "id")
  WHERE "status" IN ('offered', 'filled');
CREATE INDEX "Shift_drafts" ON "Shift" ("orgId", "startsAt", "id") WHERE "status" = 'draft';
CREATE INDEX "Shift_to_complete" ON "Shift" ("endsAt") WHERE "status" IN ('offered', 'filled');
CREATE INDEX "Booking_to_remind" ON "Booking" ("endsAt")
  WHERE "cancelledAt" IS NULL AND NOT "hoursIn" AND "remindersSent" < 2;
