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
  createdAt  DateTime @db.Timestamptz(3)
  lastUsedAt DateTime @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id])

  @@index([userId])
}

model Organisation {
  id        String   @id @default(uuid(7)) @db.Uuid
  name      String
  joinCode  String   @unique
  timezone  String
  currency  String
  createdAt DateTime @db.Timestamptz(3)

  memberships   Membership[]
  jobRoles      JobRole[]
  notifications Notification[]
  shifts        Shift[]
  conversations Conversation[]
}

enum Role {
  staff
  manager
}

model Membership {
  orgId    String    @db.Uuid
  userId   String    @db.Uuid
  role     Role
  jobRoles String[]  @default([]) @db.Uuid
  active   Boolean   @default(true)
  /// The person's name without case or accents, so that the team is sorted and searched by index.
  nameKey  String    @default("")
  joinedAt DateTime  @db.Timestamptz(3)
  /// Set when they left by choice. Inactive without it means deactivated, which bars rejoining.
  leftAt   DateTime? @db.Timestamptz(3)

  org  Organisation @relation(fields: [orgId], references: [id])
  user User         @relation(fields: [userId], references: [id])

  @@id([orgId, userId])
  @@index([userId])
  @@index([orgId, nameKey, userId])
  @@index([orgId, role, active])
}

model JobRole {
  id             String  @id @default(uuid(7)) @db.Uuid
  orgId          String  @db.Uuid
  name           String
  defaultPayRate Int
  chargeRate     Int?
  archived       Boolean @default(false)

  org    Organisation @relation(fields: [orgId], references: [id])
  shifts Shift[]

  @@index([orgId])
}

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

/// Request counts that the nodes share. The columns and their order are rate-limiter-flexible's.
model RateWindow {
  key    String  @id @db.VarChar(255)
  points Int     @default(0)
  expire BigInt?
}
