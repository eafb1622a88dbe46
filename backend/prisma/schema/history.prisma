/// Who may read an entry. `web` is for managers in the web app, and holds charge rates.
enum HistoryAudience {
  everyone
  managers
  web
}

/// One change to a shift, a timesheet or a member. A trigger keeps the table append-only.
model HistoryEntry {
  id          String          @id @default(uuid(7)) @db.Uuid
  seq         BigInt          @default(autoincrement())
  orgId       String          @db.Uuid
  at          DateTime        @db.Timestamptz(3)
  /// Null for a change that the server made by itself.
  actorId     String?         @db.Uuid
  aboutUserId String?         @db.Uuid
  shiftId     String?         @db.Uuid
  timesheetId String?         @db.Uuid
  /// `{person}` stands for `aboutUserId`, whose name is filled in on reading.
  text        String
  reason      String?
  audience    HistoryAudience @default(everyone)

  @@index([shiftId, seq])
  @@index([timesheetId, seq])
  @@index([aboutUserId, orgId, seq])
}
