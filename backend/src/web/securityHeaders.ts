import type { RequestHandler } from "express"
import helmet from "helmet"

export function securityHeaders(publicUrl: string): RequestHandler {
  const secure = publicUrl.startsWith("https:")
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        "default-src": ["'self'"],
        "script-src": ["'self'"],
        // React Native for Web and Tamagui write their styles into the page.
        "style-src": ["'self'", "'unsafe-inline'"],
        // Picked photos and downloaded attachments are held as blob: and data: addresses.
        "img-src": ["'self'", "blob:", "data:"],
        "connect-src": ["'self'", "blob:", "data:"],
        "object-src": ["'none'"],
        "base-uri": ["'none'"],
        "form-action": ["'self'"],
        "frame-ancestors": ["'none'"],
        ...(secure ? { "upgrade-insecure-requests": [] } : {}),
      },
    },
    strictTransportSecurity: secure && { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
  })
}
