enum TimesheetStatus {
  draft
  submitted
  approved
  returned
}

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
  /// The rate that the hours were worked at, which no later change reprices.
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

  booking  Booking @relation(fields: [bookingId], references: [id])
  user     User    @relation("worker", fields: [userId], references: [id])
  reviewer User?   @relation("reviewer", fields: [reviewedBy], references: [id])

  @@index([orgId, status, start, id])
  @@index([orgId, start, id])
  @@index([userId, orgId, start, id])
}
