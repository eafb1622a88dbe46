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

  /// The manager who booked them, when they did not take the place themselves.
  bookedBy             String?   @db.Uuid
  /// Set when a manager books them, moves the shift or cuts its pay, until they have seen that.
  unseenSince          DateTime? @db.Timestamptz(3)
  /// When the shift's times last changed under this booking.
  movedAt              DateTime? @db.Timestamptz(3)
  /// When the check-in reached the server. Check-ins from version 0.1.0 have none.
  checkInReceivedAt    DateTime? @db.Timestamptz(3)
  /// How far ahead of the server the device's clock was at the check-in. Negative means slow.
  checkInClockErrorSec Int?
  /// When they said, too late to decline, that they cannot come.
  cannotAttendAt       DateTime? @db.Timestamptz(3)
  cannotAttendReason   String?
  /// When a manager last reminded them to submit their hours.
  remindedAt           DateTime? @db.Timestamptz(3)
  /// When a manager closed the claim, because they did not work the shift.
  didNotWorkAt         DateTime? @db.Timestamptz(3)

  shift     Shift      @relation(fields: [shiftId], references: [id])
  user      User       @relation(fields: [userId], references: [id])
  timesheet Timesheet?

  @@index([shiftId, userId])
  @@index([userId, startsAt, id])
  @@index([userId, hoursIn, endsAt])
}
