import { type Expectations, SIGNED_IN } from "../callers"

export const EXPECTATIONS: Expectations = {
  "GET /notifications": [SIGNED_IN],
  "POST /notifications/read": [SIGNED_IN],
}
