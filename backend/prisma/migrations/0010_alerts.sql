CREATE TYPE "MailState" AS ENUM ('waiting', 'sent', 'refused');

ALTER TABLE "Notification" DROP COLUMN "emailTries",
  ADD COLUMN "actorName" TEXT,
  ADD COLUMN "replacesUnread" BOOLEAN NOT NULL DEFAULT false,
  ADD COLUMN "emailedAt" TIMESTAMPTZ(3),
  ADD COLUMN "pushDueAt" TIMESTAMPTZ(3);

CREATE TABLE "AlertSettings" (
    "userId" UUID NOT NULL,
    "offers" BOOLEAN NOT NULL DEFAULT true,
    "shifts" BOOLEAN NOT NULL DEFAULT true,
    "messages" BOOLEAN NOT NULL DEFAULT true,
    "team" BOOLEAN NOT NULL DEFAULT true,
    "email" BOOLEAN NOT NULL DEFAULT true,

    CONSTRAINT "AlertSettings_pkey" PRIMARY KEY ("userId")
);

CREATE TABLE "AlertMailbox" (
    "userId" UUID NOT NULL,
    "heldUntil" TIMESTAMPTZ(3),
    "failures" INTEGER NOT NULL DEFAULT 0,
    "offersEmailedAt" TIMESTAMPTZ(3),

    CONSTRAINT "AlertMailbox_pkey" PRIMARY KEY ("userId")
);

CREATE TABLE "AnnouncedOffer" (
    "shiftId" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "shiftVersion" INTEGER NOT NULL,
    "alertSeq" BIGINT NOT NULL,

    CONSTRAINT "AnnouncedOffer_pkey" PRIMARY KEY ("shiftId","userId")
);

CREATE TABLE "QueuedMail" (
    "id" UUID NOT NULL,
    "kind" TEXT NOT NULL,
    "refId" UUID,
    "to" TEXT,
    "content" TEXT,
    "state" "MailState" NOT NULL DEFAULT 'waiting',
    "failures" INTEGER NOT NULL DEFAULT 0,
    "dueAt" TIMESTAMPTZ(3) NOT NULL,
    "expiresAt" TIMESTAMPTZ(3) NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "QueuedMail_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "MailPace" (
    "id" INTEGER NOT NULL,
    "allowance" DOUBLE PRECISION NOT NULL,
    "countedAt" TIMESTAMPTZ(3) NOT NULL,
    "pausedUntil" TIMESTAMPTZ(3) NOT NULL,
    "failures" INTEGER NOT NULL,
    "slowdown" INTEGER NOT NULL,
    "slowedUntil" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "MailPace_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "PushKeys" (
    "id" INTEGER NOT NULL,
    "publicKey" TEXT NOT NULL,
    "privateKey" TEXT NOT NULL,

    CONSTRAINT "PushKeys_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "PushSubscription" (
    "sessionId" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "endpoint" TEXT NOT NULL,
    "p256dh" TEXT NOT NULL,
    "auth" TEXT NOT NULL,

    CONSTRAINT "PushSubscription_pkey" PRIMARY KEY ("sessionId")
);

CREATE INDEX "QueuedMail_refId_idx" ON "QueuedMail"("refId");
CREATE UNIQUE INDEX "PushSubscription_endpoint_key" ON "PushSubscription"("endpoint");
CREATE INDEX "PushSubscription_userId_idx" ON "PushSubscription"("userId");

ALTER TABLE "PushSubscription" ADD CONSTRAINT "PushSubscription_ends_with_session"
  FOREIGN KEY ("sessionId") REFERENCES "Session" ("id") ON DELETE CASCADE;
ALTER TABLE "MailPace" ADD CONSTRAINT "MailPace_one_row" CHECK ("id" = 1);
ALTER TABLE "PushKeys" ADD CONSTRAINT "PushKeys_one_row" CHECK ("id" = 1);

CREATE INDEX "Notification_to_push" ON "Notification" ("pushDueAt") WHERE "pushDueAt" IS NOT NULL;
CREATE INDEX "Notification_replies" ON "Notification" ("userId", "refId", "seq")
  WHERE "type" IN ('accept', 'available', 'decline');
CREATE INDEX "QueuedMail_waiting" ON "QueuedMail" ("dueAt", "id") WHERE "state" = 'waiting';
