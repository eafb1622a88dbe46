model Conversation {
  id        String   @id @default(uuid(7)) @db.Uuid
  orgId     String   @db.Uuid
  title     String
  lastSeq   Int      @default(0)
  createdAt DateTime @db.Timestamptz(3)

  org      Organisation         @relation(fields: [orgId], references: [id])
  members  ConversationMember[]
  messages Message[]
}

model ConversationMember {
  conversationId String @db.Uuid
  userId         String @db.Uuid
  /// The last message that they have read. `lastSeq - readSeq` is their unread count.
  readSeq        Int    @default(0)

  conversation Conversation @relation(fields: [conversationId], references: [id])
  user         User         @relation(fields: [userId], references: [id])

  @@id([conversationId, userId])
  @@index([userId])
}

model Message {
  id             String   @id @default(uuid(7)) @db.Uuid
  conversationId String   @db.Uuid
  seq            Int
  senderId       String   @db.Uuid
  clientId       String
  text           String?
  sentAt         DateTime @db.Timestamptz(3)

  conversation Conversation @relation(fields: [conversationId], references: [id])
  sender       User         @relation(fields: [senderId], references: [id])

  @@unique([conversationId, seq])
  @@unique([senderId, clientId])
}

model Upload {
  path      String   @id
  userId    String   @db.Uuid
  name      String
  sizeBytes Int
  createdAt DateTime @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id])
}
