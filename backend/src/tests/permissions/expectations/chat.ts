import {
  type Expectations,
  ACTIVE_MEMBER,
  ACTIVE_OWNER,
  onChat,
  onOrg,
  share,
  SIGNED_IN,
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
  "GET /conversations/:id": [ACTIVE_OWNER, onChat()],
  "PATCH /conversations/:id": [[401, 404, 404, 403, 403, 403, 404, 403], onChat({ title: "Mine" })],
  "GET /conversations/:id/members": [ACTIVE_OWNER, onChat()],
  "GET /conversations/:id/messages": [ACTIVE_OWNER, onChat()],
  "PUT /conversations/:id/messages/:messageId/location": [ACTIVE_OWNER, share({ lat: 1, lng: 2 })],
  "DELETE /conversations/:id/messages/:messageId/location": [ACTIVE_OWNER, share()],
  "POST /uploads": [SIGNED_IN, withBody(fileForm)],
  "GET /uploads/:path": [
    [401, 404, 404, 404, 404, 200, 404, 404],
    (s) => ({ params: { path: s.attachment.path } }),
  ],
}
