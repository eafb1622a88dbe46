import { anAddress, type Expectations, MANAGER, on, onOrg, OWNER } from "../callers"

function listForm() {
  const form = new FormData()
  form.append("file", new Blob(["listed@example.com"]), "list.csv")
  return form
}

const sentInvitation = (s) => ({ params: { id: s.orgId, invitationId: s.invitation.id } })
const ownInvitation = on((s) => s.ownInvitation.id)

export const EXPECTATIONS: Expectations = {
  "POST /orgs/:id/invitations/preview": [MANAGER, onOrg(listForm)],
  "POST /orgs/:id/invitations": [MANAGER, onOrg(() => ({ people: [anAddress()] }))],
  "POST /orgs/:id/members/:userId/invitation": [
    MANAGER,
    (s) => ({ params: { id: s.orgId, userId: s.owner.id }, body: anAddress() }),
  ],
  "GET /orgs/:id/invitations": [MANAGER, onOrg()],
  "POST /orgs/:id/invitations/:invitationId/resend": [MANAGER, sentInvitation],
  "DELETE /orgs/:id/invitations/:invitationId": [MANAGER, sentInvitation],
  "POST /invitations/:id/accept": [OWNER, ownInvitation({})],
  "POST /invitations/:id/dismiss": [OWNER, ownInvitation()],
}
