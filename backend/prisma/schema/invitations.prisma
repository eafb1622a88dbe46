enum InvitationStatus {
  open
  accepted
  withdrawn
}

/// An organisation's invitation to one address. Inviting the address again reuses the row.
model Invitation {
  id        String           @id @default(uuid(7)) @db.Uuid
  orgId     String           @db.Uuid
  email     String
  name      String?
  phone     String?
  jobRoles  String[]         @default([]) @db.Uuid
  payrollId String?
  /// The member whose job roles, payroll ID and future bookings the new address takes over.
  inPlaceOf String?          @db.Uuid
  invitedBy String           @db.Uuid
  status    InvitationStatus @default(open)
  /// The invited person has hidden it. Managers are not told, as it would show that they have an account.
  dismissed Boolean          @default(false)
  sentAt    DateTime         @db.Timestamptz(3)
  /// How many mails it has had since it last went a day without one.
  timesSent Int
  /// Identifies the last request to resend it, so that a repeat of that request sends nothing.
  resendKey String? @db.Uuid
  expiresAt DateTime         @db.Timestamptz(3)

  @@unique([email, orgId])
  @@index([orgId, status, email])
  @@index([orgId, sentAt])
  @@index([invitedBy, sentAt])
  @@index([inPlaceOf])
}
