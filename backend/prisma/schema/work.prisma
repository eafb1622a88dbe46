enum ShiftMode {
  first
  confirm
}

enum ShiftStatus {
  draft
  offered
  filled
  cancelled
  completed
}

model Shift {
  id           String      @id @default(uuid(7)) @db.Uuid
  orgId        String      @db.Uuid
  title        String
  address      String
  lat          Float?
  lng          Float?
  /// `date`, `start` and `end` are wall-clock values in `timezone`, the zone it was made with.
  date         String
  start        String
  end          String
  timezone     String
  startsAt     DateTime    @db.Timestamptz(3)
  endsAt       DateTime    @db.Timestamptz(3)
  jobRoleId    String      @db.Uuid
  places       Int
  payRate      Int
  chargeRate   Int?
  notes        String      @default("")
  mode         ShiftMode
  status       ShiftStatus @default(draft)
  /// Rises when the time, place or pay changes.
  version      Int         @default(1)
  cancelReason String?
  createdBy    String      @db.Uuid
  createdAt    DateTime    @db.Timestamptz(3)

  org      Organisation @relation(fields: [orgId], references: [id])
  jobRole  JobRole      @relation(fields: [jobRoleId], references: [id])
  offers   Offer[]
  bookings Booking[]

  @@index([orgId, startsAt, id])
  @@index([orgId, date, startsAt, id])
  @@index([orgId, status, endsAt])
}

enum OfferStatus {
  pending
  accepted
  available
  declined
  confirmed
  notSelected
  withdrawn
}

enum OfferClosure {
  filled
  ended
  cancelled
  passedOver
  takenOff
  ineligible
}

model Offer {
  id          String      @id @default(uuid(7)) @db.Uuid
  orgId       String      @db.Uuid
  shiftId     String      @db.Uuid
  userId      String      @db.Uuid
  status      OfferStatus @default(pending)
  sentAt      DateTime    @db.Timestamptz(3)
  respondedAt DateTime?   @db.Timestamptz(3)
  /// Why it is notSelected or withdrawn, which decides whether it can come back to life.
  closedBy OfferClosure?
  /// Set on a decline when the shift's terms have since changed, so that it may be offered again.
  outdated Boolean @default(false)

  shift Shift @relation(fields: [shiftId], references: [id])
  user  User  @relation(fields: [userId], references: [id])

  @@unique([shiftId, userId])
  @@index([userId, status])
}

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

model Availability {
  userId    String  @db.Uuid
  orgId     String  @db.Uuid
  weekday   Int
  available Boolean

  user User @relation(fields: [userId], references: [id])

  @@id([userId, orgId, weekday])
}

model AvailabilityException {
  userId    String  @db.Uuid
  date      String
  available Boolean

  user User @relation(fields: [userId], references: [id])

  @@id([userId, date])
}
