enum OfferStatus {
  pending
  accepted
  available
  declined
  confirmed
  notSelected
  withdrawn
}

enum OfferClosure {
  filled
  ended
  cancelled
  passedOver
  takenOff
  ineligible
}

model Offer {
  id          String      @id @default(uuid(7)) @db.Uuid
  orgId       String      @db.Uuid
  shiftId     String      @db.Uuid
  userId      String      @db.Uuid
  status      OfferStatus @default(pending)
  sentAt      DateTime    @db.Timestamptz(3)
  respondedAt DateTime?   @db.Timestamptz(3)
  /// Why it is notSelected or withdrawn, which decides whether it can come back to life.
  closedBy OfferClosure?
  /// Set on a decline when the shift's terms have since changed, so that it may be offered again.
  outdated Boolean @default(false)

  shift Shift @relation(fields: [shiftId], references: [id])
  user  User  @relation(fields: [userId], references: [id])

  @@unique([shiftId, userId])
  @@index([userId, status])
}
