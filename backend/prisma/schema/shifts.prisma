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
  /// It was sent to "All in role", so it also goes to anyone who gains the job role later.
  offeredToRole Boolean    @default(false)
  /// When it last moved or had its pay cut, which the people booked then are expected to see.
  movedOrCutAt DateTime?   @db.Timestamptz(3)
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
