-- CreateTable
CREATE TABLE "SignalLog" (
    "id" BIGSERIAL NOT NULL,
    "transactionId" BIGINT NOT NULL,
    "signal" TEXT NOT NULL,
    "loggedAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "SignalLog_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "SyncCursor" (
    "id" TEXT NOT NULL,
    "snapshot" TEXT NOT NULL,
    "loggedAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "SyncCursor_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "ClockReading" (
    "id" INTEGER NOT NULL,
    "readAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "ClockReading_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE INDEX "SignalLog_transactionId_idx" ON "SignalLog"("transactionId");


-- Each frame about a shift counts its recipient's unread alerts about the offer.
CREATE INDEX "Notification_unread_offers" ON "Notification" ("shiftId", "userId")
  WHERE NOT "read" AND "type" IN ('offer', 'offerChanged');
