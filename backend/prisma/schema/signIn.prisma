/// Live codes and recent counts, as JSON: see core/rules/codeAttempts.ts. An address has one row,
/// and each device with a key has its own.
model CodeAttempts {
  /// A keyed hash, so that the table names nobody.
  addressKey String   @id
  state      String
  emptyAfter DateTime @db.Timestamptz(3)

  @@map("CodeLedger")
}

/// Marks a device that has signed in to an account. It signs nobody in, and outlives a sign-out.
model DeviceKey {
  id         String   @id @db.Uuid
  userId     String   @db.Uuid
  /// The SHA-256 of the address and the key together, so that a key is good for one address.
  keyHash    String   @unique
  lastUsedAt DateTime @db.Timestamptz(3)

  @@index([userId])
}

/// A code that was mailed and not yet used, counted against the network that asked for it.
model UnusedCode {
  addressKey String
  sentAt     DateTime @db.Timestamptz(3)
  networkKey String

  @@id([addressKey, sentAt])
  @@index([networkKey])
}

/// The one sign-in with a lasting code, which an operator makes for an app store's reviewer.
model ReviewerSignIn {
  email    String @id
  codeHash String
}
