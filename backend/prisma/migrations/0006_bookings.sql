ALTER TABLE "Booking"
  ADD COLUMN "bookedBy" UUID,
  ADD COLUMN "unseenSince" TIMESTAMPTZ(3),
  ADD COLUMN "movedAt" TIMESTAMPTZ(3),
  ADD COLUMN "checkInReceivedAt" TIMESTAMPTZ(3),
  ADD COLUMN "checkInClockErrorSec" INTEGER,
  ADD COLUMN "cannotAttendAt" TIMESTAMPTZ(3),
  ADD COLUMN "cannotAttendReason" TEXT,
  ADD COLUMN "remindedAt" TIMESTAMPTZ(3),
  ADD COLUMN "didNotWorkAt" TIMESTAMPTZ(3);

CREATE INDEX "Booking_cannot_attend" ON "Booking" ("orgId", "endsAt")
  WHERE "cannotAttendAt" IS NOT NULL AND "cancelledAt" IS NULL;
