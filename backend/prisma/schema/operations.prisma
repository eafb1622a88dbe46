/// The last two hours of signals, from which a reconnecting app is told what it missed.
model SignalLog {
  id            BigInt   @id @default(autoincrement())
  transactionId BigInt
  signal        String
  loggedAt      DateTime @db.Timestamptz(3)

  @@index([transactionId])
}

/// A point that apps can resume from: the transactions that had committed at one moment.
model SyncCursor {
  id       String   @id
  snapshot String
  loggedAt DateTime @db.Timestamptz(3)
}

/// One row: the latest time that the server believed, against which a leap of its clock is seen.
model ClockReading {
  id     Int      @id
  readAt DateTime @db.Timestamptz(3)
}
