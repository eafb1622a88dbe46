model PayRun {
  id         String    @id @default(uuid(7)) @db.Uuid
  orgId      String    @db.Uuid
  /// Counts up within the organisation.
  number     Int
  /// The first date that no earlier run covered. Null when it holds only late hours and corrections.
  from       String?
  to         String
  /// Sums over its rows, kept here so that listing runs reads none of them.
  timesheets  Int       @default(0)
  late        Int       @default(0)
  corrections Int       @default(0)
  paidMinutes Int       @default(0)
  pay         BigInt    @default(0)
  closedBy   String    @db.Uuid
  closedAt   DateTime  @db.Timestamptz(3)
  /// A reopened run has no rows. It is kept so that a repeat of its request changes nothing.
  reopenedAt DateTime? @db.Timestamptz(3)

  rows PayRunRow[]

  @@unique([orgId, number])
}

/// A row of a pay run's file, with every cell as it was when the run closed.
model PayRunRow {
  payRunId    String   @db.Uuid
  position    Int
  timesheetId String   @db.Uuid
  /// The correction whose difference this row holds. 0 for a whole timesheet.
  correction  Int
  userId      String   @db.Uuid
  name        String
  email       String?
  payrollId   String?
  approverId  String?  @db.Uuid
  approver    String?
  roleName    String
  title       String
  date        String
  timezone    String
  start       DateTime @db.Timestamptz(3)
  end         DateTime @db.Timestamptz(3)
  breakMin    Int
  paidMinutes Int
  drivingMin  Int
  payRate     Int
  pay         BigInt

  payRun PayRun @relation(fields: [payRunId], references: [id])

  @@id([payRunId, position])
  @@unique([timesheetId, correction])
  @@index([userId])
  @@index([approverId])
}

/// A timesheet that was approved or corrected after a pay run had covered its date.
model LateHours {
  timesheetId  String @id @db.Uuid
  orgId        String @db.Uuid
  /// The revision that has been paid. Null when nothing has.
  paidRevision Int?

  @@index([orgId])
}
