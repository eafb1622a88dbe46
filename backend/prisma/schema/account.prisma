model User {
  id              String    @id @default(uuid(7)) @db.Uuid
  /// Null once the account is deleted, which frees the address for a fresh account.
  email           String?   @unique
  name            String    @default("")
  phone           String?
  notificationsOn Boolean   @default(true)
  createdAt       DateTime  @db.Timestamptz(3)
  deletedAt       DateTime? @db.Timestamptz(3)

  sessions               Session[]
  memberships            Membership[]
  notifications          Notification[]
  offers                 Offer[]
  bookings               Booking[]
  timesheets             Timesheet[]             @relation("worker")
  reviewedTimesheets     Timesheet[]             @relation("reviewer")
  availability           Availability[]
  availabilityExceptions AvailabilityException[]
  conversations          ConversationMember[]
  messages               Message[]
  uploads                Upload[]
}

/// One signed-in device. A user's `pushTokens` are those of their sessions, so they end together.
model Session {
  id         String   @id @default(uuid(7)) @db.Uuid
  userId     String   @db.Uuid
  tokenHash  String   @unique
  deviceName String
  pushToken  String?
  /// Null for a session that began before device keys did.
  deviceKeyId String? @db.Uuid
  createdAt  DateTime @db.Timestamptz(3)
  lastUsedAt DateTime @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id])

  @@index([userId])
}

/// A token of a deleted account, kept so that its device can be told why it was signed out.
model DeletedSession {
  tokenHash String   @id
  deletedAt DateTime @db.Timestamptz(3)
}
