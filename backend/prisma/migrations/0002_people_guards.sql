ALTER TABLE "User" ADD CONSTRAINT "User_email_until_deleted"
  CHECK (("email" IS NULL) = ("deletedAt" IS NOT NULL));
ALTER TABLE "Membership" ADD CONSTRAINT "Membership_leavers_are_inactive"
  CHECK ("leftAt" IS NULL OR NOT "active");
ALTER TABLE "JobRole" ADD CONSTRAINT "JobRole_rates_not_negative"
  CHECK ("defaultPayRate" >= 0 AND "chargeRate" >= 0);

CREATE INDEX "Membership_newcomers" ON "Membership" ("orgId")
  WHERE "active" AND "role" = 'staff' AND cardinality("jobRoles") = 0;
CREATE INDEX "Notification_unread" ON "Notification" ("userId") WHERE NOT "read";
CREATE INDEX "Notification_to_mail" ON "Notification" ("emailDueAt") WHERE "emailDueAt" IS NOT NULL;
CREATE INDEX "Notification_by_actor" ON "Notification" ("actorId") WHERE "actorId" IS NOT NULL;
