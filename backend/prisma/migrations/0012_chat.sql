ALTER TYPE "MessageKind" ADD VALUE 'takeover';
ALTER TYPE "MessageKind" ADD VALUE 'deleted';
ALTER TYPE "MessageKind" ADD VALUE 'removed';

ALTER TABLE "Conversation" ADD COLUMN "shiftId" UUID;
CREATE UNIQUE INDEX "Conversation_shiftId_key" ON "Conversation"("shiftId");
-- When a draft is deleted, what its managers wrote stays, as a team conversation.
ALTER TABLE "Conversation" ADD CONSTRAINT "Conversation_of_shift"
  FOREIGN KEY ("shiftId") REFERENCES "Shift" ("id") ON DELETE SET NULL;
CREATE INDEX "Conversation_of_team" ON "Conversation" ("orgId", "id")
  WHERE "staffId" IS NULL AND "shiftId" IS NULL;

ALTER TABLE "ConversationMember" ADD COLUMN "muted" BOOLEAN NOT NULL DEFAULT false;

ALTER TABLE "Message" ADD COLUMN "withheldFrom" UUID[] DEFAULT ARRAY[]::UUID[];

CREATE TABLE "PendingUpload" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "sizeBytes" INTEGER NOT NULL,
    "startedAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "PendingUpload_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "MessageReport" (
    "id" UUID NOT NULL,
    "orgId" UUID NOT NULL,
    "messageId" UUID NOT NULL,
    "reporterId" UUID NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "resolvedAt" TIMESTAMPTZ(3),

    CONSTRAINT "MessageReport_pkey" PRIMARY KEY ("id")
);
CREATE INDEX "MessageReport_reporterId_idx" ON "MessageReport"("reporterId");
CREATE UNIQUE INDEX "MessageReport_messageId_reporterId_key" ON "MessageReport"("messageId", "reporterId");
CREATE INDEX "MessageReport_open" ON "MessageReport" ("orgId", "createdAt", "id")
  WHERE "resolvedAt" IS NULL;
ALTER TABLE "MessageReport" ADD CONSTRAINT "MessageReport_messageId_fkey" FOREIGN KEY ("messageId") REFERENCES "Message"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

CREATE TABLE "HiddenSender" (
    "userId" UUID NOT NULL,
    "orgId" UUID NOT NULL,
    "senderId" UUID NOT NULL,

    CONSTRAINT "HiddenSender_pkey" PRIMARY KEY ("userId","orgId","senderId")
);

-- Leaving used to take a person out of their own conversation with the managers. They are put
-- back, without what was written while they were away. For someone who has rejoined, the time of
-- leaving was not kept, so their absence is taken to start after their own last message.
WITH absent AS (
  SELECT c."id", c."lastSeq", m."userId", m."leftAt", m."joinedAt", coalesce((
    SELECT max("seq") FROM "Message"
    WHERE "conversationId" = c."id" AND "senderId" = m."userId"), 0) AS "lastOwnSeq"
  FROM "Conversation" c
  JOIN "Membership" m ON m."orgId" = c."orgId" AND m."userId" = c."staffId"
  JOIN "User" u ON u."id" = m."userId" AND u."deletedAt" IS NULL
  WHERE NOT EXISTS (
    SELECT FROM "ConversationMember" WHERE "conversationId" = c."id" AND "userId" = m."userId")
), withheld AS (
  UPDATE "Message" g SET "withheldFrom" = ARRAY[a."userId"] FROM absent a
  WHERE g."conversationId" = a."id" AND g."seq" > a."lastOwnSeq"
    AND coalesce(g."sentAt" >= a."leftAt", g."sentAt" < a."joinedAt")
)
INSERT INTO "ConversationMember" ("conversationId", "userId", "readSeq")
SELECT a."id", a."userId", a."lastSeq" - (
  SELECT count(*) FROM "Message"
  WHERE "conversationId" = a."id" AND a."leftAt" IS NULL
    AND "seq" > a."lastOwnSeq" AND "sentAt" >= a."joinedAt")
FROM absent a;
