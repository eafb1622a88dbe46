import { isIPv6 } from "node:net"
import { join, resolve } from "node:path"

import { z } from "zod"

import { keptSecret, prepareDataFolder } from "./dataFolder"
import { OperatorError } from "./operatorError"
import { PACKAGE_ROOT } from "./paths"

const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"] as const

export interface Config {
  host: string
  port: number
  dataDir: string
  uploadsDir: string
  /** Holds the browser builds, in `app/` and `console/`. */
  webDir: string
  /** Absent: the embedded database in `dataDir`. */
  databaseUrl?: string
  /** Absent: mail is printed in the terminal. */
  smtpUrl?: string
  mailFrom: string
  /** An origin, with no trailing slash. */
  publicUrl: string
  secret: string
  /** How many proxies may state the client's address. 0 trusts none. */
  trustProxy: number
  rateLimitScale: number
  /** Who may create an organisation once the first exists. */
  newOrganisations: "managers" | "anyone"
  /** The pace of mail other than codes. */
  mailPerMinute: number
  /** Absent: Web Push is off. */
  pushContact?: string
  /** The `host:port` of each relay that the operator runs, in lower case. */
  pushAllowHosts: string[]
  backupDir: string
  /** Absent: the server's own privacy page is used. */
  privacyUrl?: string
  /** Who runs this server, as the privacy page names them. */
  operatorName?: string
  logLevel: (typeof LOG_LEVELS)[number]
}

/** What the environment alone says, before the data folder has supplied a secret. */
export type Settings = Omit<Config, "secret"> & { secret?: string }

export type Environment = Record<string, string | undefined>

function wholeNumber(max: number, error: string): z.ZodType<number, string> {
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().max(max, error))
}

function address(protocols: string[], error: string): z.ZodString {
  return z.string().refine((text) => protocols.includes(URL.parse(text)?.protocol ?? ""), error)
}

const variables = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(65535, "must be a whole number from 0 to 65535").default(3000),
  DATA_DIR: z.string().default("data"),
  UPLOADS_DIR: z.string().optional(),
  WEB_DIR: z.string().default(join(PACKAGE_ROOT, "dist", "web")),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must look like postgresql://user:password@host:5432/database")
    .optional(),
  SMTP_URL: address(
    ["smtp:", "smtps:"],
    "must look like smtp://user:password@host:587 or smtps://user:password@host:465",
  ).optional(),
  MAIL_FROM: z
    .string()
    .regex(
      /^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/,
      "must look like shifts@example.com or Shifts <shifts@example.com>",
    )
    .optional(),
  PUBLIC_URL: address(["http:", "https:"], "must look like https://shifts.example.com")
    .refine(
      (text) => (URL.parse(text)?.pathname ?? "/") === "/",
      "must have no path: the server needs a host name of its own",
    )
    .transform((text) => new URL(text).origin)
    .optional(),
  SECRET: z.string().min(16, "must be at least 16 characters long").optional(),
  TRUST_PROXY: z
    .string()
    .transform((text) => (/^(off|false)$/i.test(text) ? "0" : text))
    .pipe(wholeNumber(10, "must be the number of proxies in front of the server, such as 1"))
    .default(0),
  RATE_LIMIT_SCALE: z.coerce
    .number("must be a number above 0")
    .positive("must be a number above 0")
    .default(1),
  NEW_ORGANISATIONS: z
    .string()
    .toLowerCase()
    .pipe(z.enum(["managers", "anyone"], "must be managers or anyone"))
    .default("managers"),
  MAIL_PER_MINUTE: wholeNumber(1_000_000, "must be a whole number above 0")
    .refine((count) => count > 0, "must be a whole number above 0")
    .default(60),
  PUSH_CONTACT: z
    .string()
    .regex(
      /^(mailto:[^\s@]+@[^\s@]+|https:\/\/\S+)$/,
      "must look like mailto:it@example.com or https://example.com/contact",
    )
    .optional(),
  PUSH_ALLOW_HOSTS: z
    .string()
    .toLowerCase()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(
      z.array(
        z
          .string()
          .regex(/^[^/@]+:\d{1,5}$/, "must list each relay as host:port, with commas between"),
      ),
    )
    .default([]),
  BACKUP_DIR: z.string().optional(),
  PRIVACY_URL: address(
    ["http:", "https:"],
    "must look like https://example.com/privacy",
  ).optional(),
  OPERATOR_NAME: z.string().optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`))
    .default("info"),
})

/** The address at which this machine reaches a server that listens on `host`. */
export function listeningUrl(host: string, port: number): string {
  const reachable = host === "0.0.0.0" || host === "::" ? "127.0.0.1" : host
  return `http://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`
}

/** Checks the settings and touches no file. A blank setting counts as absent. */
export function readSettings(env: Environment): Settings {
  const given = Object.keys(variables.shape).map((name) => [name, env[name]?.trim() || undefined])
  const parsed = variables.safeParse(Object.fromEntries(given))
  if (!parsed.success) {
    // The value is left out: it may hold a password.
    const [issue] = parsed.error.issues
    throw new OperatorError(`${String(issue?.path[0])} ${issue?.message}.`)
  }
  const set = parsed.data
  const dataDir = resolve(set.DATA_DIR)
  const mailDomain = set.PUBLIC_URL ? new URL(set.PUBLIC_URL).hostname : "localhost"
  return {
    host: set.HOST,
    port: set.PORT,
    dataDir,
    uploadsDir: resolve(set.UPLOADS_DIR ?? join(dataDir, "uploads")),
    webDir: resolve(set.WEB_DIR),
    databaseUrl: set.DATABASE_URL,
    smtpUrl: set.SMTP_URL,
    mailFrom: set.MAIL_FROM ?? `Shift Timesheet <no-reply@${mailDomain}>`,
    publicUrl: set.PUBLIC_URL ?? listeningUrl(set.HOST, set.PORT),
    secret: set.SECRET,
    trustProxy: set.TRUST_PROXY,
    rateLimitScale: set.RATE_LIMIT_SCALE,
    newOrganisations: set.NEW_ORGANISATIONS,
    mailPerMinute: set.MAIL_PER_MINUTE,
    pushContact: set.PUSH_CONTACT,
    pushAllowHosts: set.PUSH_ALLOW_HOSTS,
    backupDir: resolve(set.BACKUP_DIR ?? join(dataDir, "backups")),
    privacyUrl: set.PRIVACY_URL,
    operatorName: set.OPERATOR_NAME,
    logLevel: set.LOG_LEVEL,
  }
}

/** Checks the settings, makes the data folder ready, and takes the secret from it if need be. */
export function readConfig(env: Environment): Config {
  const settings = readSettings(env)
  prepareDataFolder(settings)
  return { ...settings, secret: settings.secret ?? keptSecret(settings.dataDir) }
}
