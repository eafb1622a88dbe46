model Notification {
  id          String    @id @default(uuid(7)) @db.Uuid
  seq         BigInt    @default(autoincrement())
  /// Shared by the alerts of one write, so that one signal delivers them all.
  batchId     String    @db.Uuid
  userId      String    @db.Uuid
  orgId       String    @db.Uuid
  /// Whose action caused it, when a person's did.
  actorId     String?   @db.Uuid
  type        String
  refId       String    @db.Uuid
  shiftId     String?   @db.Uuid
  bookingId   String?   @db.Uuid
  text        String
  read        Boolean   @default(false)
  createdAt   DateTime  @db.Timestamptz(3)
  /// When to mail it. Cleared once an open app has it, it is read, or the mail has gone.
  emailDueAt  DateTime? @db.Timestamptz(3)
  emailTries  Int       @default(0)

  user User         @relation(fields: [userId], references: [id])
  org  Organisation @relation(fields: [orgId], references: [id])

  @@index([userId, seq])
  @@index([batchId])
  @@index([createdAt])
}
