import {
  type Expectations,
  ACTIVE_MEMBER,
  ACTIVE_OWNER,
  MANAGER,
  member,
  offeredShift,
  onChat,
  onOrg,
  share,
  withBody,
} from "../callers"
import { fileForm } from "../scene"

export const EXPECTATIONS: Expectations = {
  "GET /orgs/:id/conversations": [ACTIVE_MEMBER, onOrg()],
  "POST /orgs/:id/conversations": [
    ACTIVE_MEMBER,
    onOrg((s) => ({ title: "Question", memberIds: [s.host.id] })),
  ],
  "POST /orgs/:id/conversations/managers": [ACTIVE_MEMBER, onOrg()],
  "POST /orgs/:id/members/:userId/conversation": [MANAGER, member()],
  "POST /shifts/:id/conversation": [MANAGER, offeredShift()],
  "GET /orgs/:id/conversations/unmanaged": [MANAGER, onOrg()],
  "POST /conversations/:id/take-over": [[401, 404, 404, 403, 403, 403, 409, 403], onChat()],
  "POST /conversations/:id/leave": [ACTIVE_OWNER, onChat()],
  "PUT /conversations/:id/mute": [ACTIVE_OWNER, onChat({ muted: true })],
  "DELETE /conversations/:id/messages/:messageId": [ACTIVE_OWNER, share()],
  // The scene's messages are the owner's own, which nobody reports.
  "POST /conversations/:id/messages/:messageId/report": [
    [401, 404, 404, 403, 404, 422, 404, 403],
    share(),
  ],
  "GET /orgs/:id/message-reports": [MANAGER, onOrg()],
  "POST /orgs/:id/message-reports/:reportId/resolve": [
    [401, 404, 404, 403, 403, 403, 404, 403],
    (s) => ({ params: { id: s.orgId, reportId: s.share.id }, body: { removeMessage: true } }),
  ],
  "PUT /orgs/:id/hidden-senders/:userId": [
    ACTIVE_MEMBER,
    (s) => ({ params: { id: s.orgId, userId: s.host.id }, body: { hidden: true } }),
  ],
  "GET /conversations/:id": [ACTIVE_OWNER, onChat()],
  "PATCH /conversations/:id": [[401, 404, 404, 403, 403, 403, 404, 403], onChat({ title: "Mine" })],
  "GET /conversations/:id/members": [ACTIVE_OWNER, onChat()],
  "GET /conversations/:id/messages": [ACTIVE_OWNER, onChat()],
  "PUT /conversations/:id/messages/:messageId/location": [ACTIVE_OWNER, share({ lat: 1, lng: 2 })],
  "DELETE /conversations/:id/messages/:messageId/location": [ACTIVE_OWNER, share()],
  "POST /uploads": [[401, 403, 200, 403, 200, 200, 200, 200], withBody(fileForm)],
  "GET /uploads/:path": [
    [401, 404, 404, 404, 404, 200, 404, 404],
    (s) => ({ params: { path: s.attachment.path } }),
  ],
}
