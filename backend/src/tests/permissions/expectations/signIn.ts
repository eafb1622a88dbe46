import {
  type Expectations,
  anAddress,
  ANYONE,
  guess,
  NEEDS_CODE,
  SIGNED_IN,
  withBody,
} from "../callers"

export const EXPECTATIONS: Expectations = {
  "POST /auth/code": [ANYONE, withBody(anAddress)],
  "POST /auth/verify": [NEEDS_CODE, (s) => ({ body: { ...guess, email: s.owner.email } })],
  "POST /auth/revoke": [ANYONE, withBody({ tokenDigest: "0".repeat(64) })],
  "GET /me/sign-in-pause": [SIGNED_IN],
  "DELETE /me/sign-in-pause": [SIGNED_IN],
  "POST /auth/sign-out": [SIGNED_IN],
}
