import { ANYONE, type Expectation, type Expectations, SIGNED_IN, withBody } from "../callers"

// Web Push is off here. It is tested against a stand-in relay in tests/alerts.
const PUSH_OFF = SIGNED_IN.map((status) => (status === 200 ? 409 : status))
// Only the token in a mail's link opens these. A sign-in does not.
const NEEDS_LINK: Expectation = [
  ANYONE.map(() => 404),
  (scene) => ({ query: `token=${scene.owner.id}.forged` }),
]
const subscription = { endpoint: "https://127.0.0.1/push", keys: { p256dh: "key", auth: "secret" } }

export const EXPECTATIONS: Expectations = {
  "GET /notifications": [SIGNED_IN],
  "POST /notifications/read": [SIGNED_IN],
  "GET /me/alert-settings": [SIGNED_IN],
  "PATCH /me/alert-settings": [SIGNED_IN, withBody({ offers: false })],
  "GET /push/key": [ANYONE],
  "PUT /me/push-subscription": [PUSH_OFF, withBody(subscription)],
  "DELETE /me/push-subscription": [SIGNED_IN],
  "POST /me/push-subscription/test": [PUSH_OFF],
  "GET /unsubscribe": NEEDS_LINK,
  "POST /unsubscribe": NEEDS_LINK,
}
