import express, { type Express } from "express"

import type { Context } from "./context"
import { apiRouter } from "./routes"
import { privacyPage } from "./web/privacyPage"
import { requestLog } from "./web/requestLog"
import { securityHeaders } from "./web/securityHeaders"
import { webPages } from "./web/webPages"

export function createApp(ctx: Context): Express {
  return express()
    .set("trust proxy", ctx.config.trustProxy || false)
    .set("etag", false)
    .disable("x-powered-by")
    .use(requestLog(ctx.log), securityHeaders(ctx.config.publicUrl))
    .use("/api", apiRouter(ctx))
    .use(privacyPage(ctx.config), webPages(ctx.config.webDir))
}
