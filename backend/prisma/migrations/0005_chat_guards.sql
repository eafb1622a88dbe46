ALTER TABLE "LiveShare" ADD CONSTRAINT "LiveShare_ends_with_session"
  FOREIGN KEY ("sessionId") REFERENCES "Session" ("id") ON DELETE CASCADE;

-- A share also ends by cascade, on a sign-out or a removal, so the database tells its viewers.
CREATE FUNCTION "signalLiveShare"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('signals',
    json_build_object('kind', 'location', 'messageId', OLD."messageId")::text);
  RETURN NULL;
END $$;
CREATE TRIGGER "LiveShare_signal" AFTER UPDATE OR DELETE ON "LiveShare"
  FOR EACH ROW EXECUTE FUNCTION "signalLiveShare"();

CREATE INDEX "Message_by_upload" ON "Message" ("uploadPath") WHERE "uploadPath" IS NOT NULL;
CREATE INDEX "Upload_to_discard" ON "Upload" ("discardAt") WHERE "discardAt" IS NOT NULL;
CREATE INDEX "Notification_of_conversation" ON "Notification" ("refId", "userId")
  WHERE "type" = 'message';
