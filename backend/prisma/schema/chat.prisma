model Conversation {
  id        String   @id @default(uuid(7)) @db.Uuid
  orgId     String   @db.Uuid
  title     String
  /// Set on a person's conversation with the managers, who see it under that person's name.
  staffId   String?  @db.Uuid
  /// Set on a shift's crew conversation, whose members follow its bookings.
  shiftId   String?  @unique @db.Uuid
  lastSeq   Int      @default(0)
  /// Goes up when earlier messages change.
  revision  Int      @default(0)
  createdAt DateTime @db.Timestamptz(3)
  activeAt  DateTime @db.Timestamptz(3)

  org      Organisation         @relation(fields: [orgId], references: [id])
  members  ConversationMember[]
  messages Message[]

  @@unique([orgId, staffId])
}

model ConversationMember {
  conversationId String    @db.Uuid
  userId         String    @db.Uuid
  /// `lastSeq - readSeq` is their unread count, so a message that is not news to them adds one here.
  readSeq        Int       @default(0)
  /// Until then the thread is on their screen, and a new message raises no alert.
  openUntil      DateTime? @db.Timestamptz(3)
  muted          Boolean   @default(false)

  conversation Conversation @relation(fields: [conversationId], references: [id])
  user         User         @relation(fields: [userId], references: [id])
  share        LiveShare?

  @@id([conversationId, userId])
  @@index([userId])
}

enum MessageKind {
  text
  attachment
  location
  /// Tells the members that its sender, a manager, has taken the conversation over.
  takeover
  /// Erased by its sender.
  deleted
  /// Erased by a manager.
  removed
}

model Message {
  id             String      @id @default(uuid(7)) @db.Uuid
  conversationId String      @db.Uuid
  seq            Int
  senderId       String      @db.Uuid
  clientId       String
  kind           MessageKind @default(text)
  text           String?
  uploadPath     String?
  /// The members who had left the organisation when it was sent. They never see it.
  withheldFrom   String[]    @default([]) @db.Uuid
  sentAt         DateTime    @db.Timestamptz(3)

  conversation Conversation @relation(fields: [conversationId], references: [id])
  sender       User         @relation(fields: [senderId], references: [id])
  upload       Upload?      @relation(fields: [uploadPath], references: [path])
  share        LiveShare?
  reports      MessageReport[]

  @@unique([conversationId, seq])
  @@unique([senderId, conversationId, clientId])
}

/// The latest point of a running live location. Deleting the row is what ends the share.
model LiveShare {
  messageId      String   @id @db.Uuid
  conversationId String   @db.Uuid
  userId         String   @db.Uuid
  /// The device that shares. A key in the guards migration deletes the row with that session.
  sessionId      String   @db.Uuid
  lat            Float
  lng            Float
  updatedAt      DateTime @db.Timestamptz(3)
  expiresAt      DateTime @db.Timestamptz(3)

  message Message            @relation(fields: [messageId], references: [id])
  member  ConversationMember @relation(fields: [conversationId, userId], references: [conversationId, userId], onDelete: Cascade)

  @@unique([conversationId, userId])
  @@index([sessionId])
}

model Upload {
  path      String    @id
  userId    String    @db.Uuid
  name      String
  sizeBytes Int
  /// The media type and size of a real raster image. Null for any other file.
  imageType String?
  width     Int?
  height    Int?
  createdAt DateTime  @db.Timestamptz(3)
  /// When the sweep removes it. Null once it is attached.
  discardAt DateTime? @db.Timestamptz(3)

  user     User      @relation(fields: [userId], references: [id])
  messages Message[]

  @@index([userId, createdAt])
}

/// Room that is set aside for an upload while its bytes arrive.
model PendingUpload {
  id        String   @id @default(uuid(7)) @db.Uuid
  userId    String   @db.Uuid
  sizeBytes Int
  startedAt DateTime @db.Timestamptz(3)
}

model MessageReport {
  id         String    @id @default(uuid(7)) @db.Uuid
  orgId      String    @db.Uuid
  messageId  String    @db.Uuid
  reporterId String    @db.Uuid
  createdAt  DateTime  @db.Timestamptz(3)
  resolvedAt DateTime? @db.Timestamptz(3)

  message Message @relation(fields: [messageId], references: [id])

  @@unique([messageId, reporterId])
  @@index([reporterId])
}

/// `userId` has chosen not to see what `senderId` writes in the organisation.
model HiddenSender {
  userId   String @db.Uuid
  orgId    String @db.Uuid
  senderId String @db.Uuid

  @@id([userId, orgId, senderId])
}
