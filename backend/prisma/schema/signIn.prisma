/// One address's live codes and recent counts: `CodeAttempts` in core/rules/codeAttempts.ts, as JSON.
model CodeAttempts {
  /// A keyed hash, so that the table names nobody.
  addressKey String   @id
  state      String
  emptyAfter DateTime @db.Timestamptz(3)

  @@map("CodeLedger")
}
