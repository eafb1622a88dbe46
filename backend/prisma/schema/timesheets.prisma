enum TimesheetStatus {
  draft
  submitted
  approved
  returned
}

/// The hours and rate are always the current ones. Once approved, they change only with a revision.
model Timesheet {
  id           String          @id @default(uuid(7)) @db.Uuid
  orgId        String          @db.Uuid
  bookingId    String          @unique @db.Uuid
  userId       String          @db.Uuid
  start        DateTime        @db.Timestamptz(3)
  end          DateTime        @db.Timestamptz(3)
  breakMin     Int
  drivingMin   Int?
  paidMinutes  Int
  /// Follows the shift's rate until the hours are approved.
  payRate      Int
  note         String          @default("")
  status       TimesheetStatus
  version      Int             @default(1)
  /// Identifies the request that last submitted it, so that a late repeat changes nothing.
  submitKey String? @db.Uuid
  returnReason String?
  submittedAt  DateTime?       @db.Timestamptz(3)
  reviewedBy   String?         @db.Uuid
  reviewedAt   DateTime?       @db.Timestamptz(3)
  /// Whether it was submitted again after a recall or a return.
  resubmitted Boolean @default(false)
  enteredByManager Boolean @default(false)
  /// The number of its latest revision.
  correctionCount Int @default(0)

  revisions TimesheetRevision[]
  booking  Booking @relation(fields: [bookingId], references: [id])
  user     User    @relation("worker", fields: [userId], references: [id])
  reviewer User?   @relation("reviewer", fields: [reviewedBy], references: [id])

  @@index([orgId, status, start, id])
  @@index([orgId, start, id])
  @@index([userId, orgId, start, id])
}

/// Revision 0 is a corrected timesheet as it was approved, and each later one is a correction.
model TimesheetRevision {
  id          String   @id @default(uuid(7)) @db.Uuid
  timesheetId String   @db.Uuid
  number      Int
  start       DateTime @db.Timestamptz(3)
  end         DateTime @db.Timestamptz(3)
  breakMin    Int
  drivingMin  Int?
  paidMinutes Int
  payRate     Int
  reason      String   @default("")
  createdBy   String   @db.Uuid
  createdAt   DateTime @db.Timestamptz(3)

  timesheet Timesheet @relation(fields: [timesheetId], references: [id])

  @@unique([timesheetId, number])
}
