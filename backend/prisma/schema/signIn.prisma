/// One address's live codes and recent counts: the `Ledger` of core/rules/codeLedger.ts, as JSON.
model CodeLedger {
  /// A keyed hash, so that the table names nobody.
  addressKey String   @id
  state      String
  emptyAfter DateTime @db.Timestamptz(3)
}
