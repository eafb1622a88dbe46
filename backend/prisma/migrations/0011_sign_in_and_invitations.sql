CREATE TYPE "InvitationStatus" AS ENUM ('open', 'accepted', 'withdrawn');

ALTER TABLE "Session" ADD COLUMN "deviceKeyId" UUID;

CREATE TABLE "DeletedSession" (
    "tokenHash" TEXT NOT NULL,
    "deletedAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "DeletedSession_pkey" PRIMARY KEY ("tokenHash")
);

CREATE TABLE "Invitation" (
    "id" UUID NOT NULL,
    "orgId" UUID NOT NULL,
    "email" TEXT NOT NULL,
    "name" TEXT,
    "phone" TEXT,
    "jobRoles" UUID[] DEFAULT ARRAY[]::UUID[],
    "payrollId" TEXT,
    "inPlaceOf" UUID,
    "invitedBy" UUID NOT NULL,
    "status" "InvitationStatus" NOT NULL DEFAULT 'open',
    "dismissed" BOOLEAN NOT NULL DEFAULT false,
    "sentAt" TIMESTAMPTZ(3) NOT NULL,
    "timesSent" INTEGER NOT NULL,
    "resendKey" UUID,
    "expiresAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Invitation_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "DeviceKey" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "keyHash" TEXT NOT NULL,
    "lastUsedAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "DeviceKey_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "UnusedCode" (
    "addressKey" TEXT NOT NULL,
    "sentAt" TIMESTAMPTZ(3) NOT NULL,
    "networkKey" TEXT NOT NULL,

    CONSTRAINT "UnusedCode_pkey" PRIMARY KEY ("addressKey","sentAt")
);

CREATE TABLE "ReviewerSignIn" (
    "email" TEXT NOT NULL,
    "codeHash" TEXT NOT NULL,

    CONSTRAINT "ReviewerSignIn_pkey" PRIMARY KEY ("email")
);

CREATE INDEX "Invitation_orgId_status_email_idx" ON "Invitation"("orgId", "status", "email");

CREATE INDEX "Invitation_orgId_sentAt_idx" ON "Invitation"("orgId", "sentAt");

CREATE INDEX "Invitation_invitedBy_sentAt_idx" ON "Invitation"("invitedBy", "sentAt");

CREATE INDEX "Invitation_inPlaceOf_idx" ON "Invitation"("inPlaceOf");

CREATE UNIQUE INDEX "Invitation_email_orgId_key" ON "Invitation"("email", "orgId");

CREATE UNIQUE INDEX "DeviceKey_keyHash_key" ON "DeviceKey"("keyHash");

CREATE INDEX "DeviceKey_userId_idx" ON "DeviceKey"("userId");

CREATE INDEX "UnusedCode_networkKey_idx" ON "UnusedCode"("networkKey");

ALTER TABLE "Invitation" ADD CONSTRAINT "Invitation_orgId_fkey"
  FOREIGN KEY ("orgId") REFERENCES "Organisation"("id") ON DELETE RESTRICT ON UPDATE CASCADE;
