import { nothing } from "./common"
import { defineRoute } from "./route"

export const healthRoutes = {
  health: defineRoute({
    method: "GET",
    path: "/health",
    summary: "200 while the server can reach its database",
    access: "public",
    reply: nothing,
  }),
}
