model Notification {
  id          String    @id @default(uuid(7)) @db.Uuid
  seq         BigInt    @default(autoincrement())
  /// Shared by the alerts of one write, so that one signal delivers them all.
  batchId     String    @db.Uuid
  userId      String    @db.Uuid
  orgId       String    @db.Uuid
  /// Whose action caused it, when a person's did.
  actorId     String?   @db.Uuid
  /// The actor's name when `text` was written, so that deleting their account can take it out.
  actorName   String?
  type        String
  refId       String    @db.Uuid
  shiftId     String?   @db.Uuid
  bookingId   String?   @db.Uuid
  text        String
  read        Boolean   @default(false)
  /// It took the place of an unread alert, so an open app does not add it to its count.
  replacesUnread Boolean @default(false)
  createdAt   DateTime  @db.Timestamptz(3)
  /// When to mail it. Cleared once an open app has it, it is read, or the mail has gone.
  emailDueAt  DateTime? @db.Timestamptz(3)
  emailedAt   DateTime? @db.Timestamptz(3)
  /// When to push it. Cleared once an open app has it, or a node has taken it to push.
  pushDueAt   DateTime? @db.Timestamptz(3)

  user User         @relation(fields: [userId], references: [id])
  org  Organisation @relation(fields: [orgId], references: [id])

  @@index([userId, seq])
  @@index([batchId])
  @@index([createdAt])
}

/// Someone who has no row has every switch on.
model AlertSettings {
  userId   String  @id @db.Uuid
  offers   Boolean @default(true)
  shifts   Boolean @default(true)
  messages Boolean @default(true)
  team     Boolean @default(true)
  email    Boolean @default(true)
}

/// How mailing one person's alerts is going.
model AlertMailbox {
  userId          String    @id @db.Uuid
  /// Until then no node mails them: one is doing so, or the last try failed.
  heldUntil       DateTime? @db.Timestamptz(3)
  failures        Int       @default(0)
  offersEmailedAt DateTime? @db.Timestamptz(3)
}

/// An open offer that was mailed or pushed, and so is out of date if its shift changes.
model AnnouncedOffer {
  shiftId      String @db.Uuid
  userId       String @db.Uuid
  shiftVersion Int
  /// The `seq` of the alert that announced it.
  alertSeq     BigInt

  @@id([shiftId, userId])
}

enum MailState {
  waiting
  sent
  refused
}

/// Mail that is neither a code nor an alert.
model QueuedMail {
  id        String    @id @default(uuid(7)) @db.Uuid
  kind      String
  refId     String?   @db.Uuid
  /// The address and the content are dropped once the mail is sent or refused.
  to        String?
  /// The subject, paragraphs and link, as JSON.
  content   String?
  state     MailState @default(waiting)
  failures  Int       @default(0)
  dueAt     DateTime  @db.Timestamptz(3)
  expiresAt DateTime  @db.Timestamptz(3)
  createdAt DateTime  @db.Timestamptz(3)

  @@index([refId])
}

/// The one row through which all nodes keep to MAIL_PER_MINUTE: the `Pace` of mailPace.ts.
model MailPace {
  id          Int      @id
  allowance   Float
  countedAt   DateTime @db.Timestamptz(3)
  pausedUntil DateTime @db.Timestamptz(3)
  failures    Int
  slowdown    Int
  slowedUntil DateTime @db.Timestamptz(3)
}

/// The server's one pair of Web Push keys. Every subscription is tied to the public one.
model PushKeys {
  id         Int    @id
  publicKey  String
  privateKey String
}

/// A key in the migration deletes the row with its session.
model PushSubscription {
  sessionId String @id @db.Uuid
  userId    String @db.Uuid
  endpoint  String @unique
  p256dh    String
  auth      String

  @@index([userId])
}
