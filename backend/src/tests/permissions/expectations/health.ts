import { type Expectations, ANYONE } from "../callers"

export const EXPECTATIONS: Expectations = {
  "GET /health": [ANYONE],
}
