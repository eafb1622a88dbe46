import { type Expectations, SIGNED_IN } from "../callers"

export const EXPECTATIONS: Expectations = {
  "GET /time-zones": [SIGNED_IN],
}
