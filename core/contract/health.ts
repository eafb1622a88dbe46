import { z } from "zod"

import { defineRoute } from "./route"

export const healthRoutes = {
  health: defineRoute({
    method: "GET",
    path: "/health",
    summary: "200 while the server can reach its database and has room to write",
    access: "public",
    /** Lesser faults for the operator to mend, such as failing mail. */
    reply: z.object({ problems: z.array(z.string()) }),
  }),
}
