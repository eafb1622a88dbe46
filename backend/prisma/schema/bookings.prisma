model Booking {
  id          String    @id @default(uuid(7)) @db.Uuid
  orgId       String    @db.Uuid
  shiftId     String    @db.Uuid
  userId      String    @db.Uuid
  /// The shift's times, held here so that a constraint can forbid overlapping bookings.
  startsAt    DateTime  @db.Timestamptz(3)
  endsAt      DateTime  @db.Timestamptz(3)
  checkInAt   DateTime? @db.Timestamptz(3)
  /// True while its sheet is submitted or approved, so that hours due are found by index.
  hoursIn     Boolean   @default(false)
  /// Follows the shift's rate until the work begins.
  payRate Int
  remindersSent Int @default(0)
  createdAt   DateTime  @db.Timestamptz(3)
  cancelledAt DateTime? @db.Timestamptz(3)

  shift     Shift      @relation(fields: [shiftId], references: [id])
  user      User       @relation(fields: [userId], references: [id])
  timesheet Timesheet?

  @@index([shiftId, userId])
  @@index([userId, startsAt, id])
  @@index([userId, hoursIn, endsAt])
}
