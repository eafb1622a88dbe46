import { statSync, writeFileSync } from "node:fs"
import { join, resolve } from "node:path"

import { readConfig, readSettings } from "../../config"
import { OperatorError } from "../../operatorError"
import { scratchFolder } from "../support/scratch"

test("with nothing set, it is private to this machine and needs no other service", () => {
  expect(readSettings({ PORT: "", SMTP_URL: "  " })).toMatchObject({
    host: "127.0.0.1",
    port: 3000,
    dataDir: resolve("data"),
    uploadsDir: resolve("data/uploads"),
    publicUrl: "http://127.0.0.1:3000",
    databaseUrl: undefined,
    smtpUrl: undefined,
    trustProxy: 0,
    rateLimitScale: 1,
  })
})

test("settings are read as people write them", () => {
  const env = { PUBLIC_URL: " https://Shifts.Example.com/ ", TRUST_PROXY: "Off", LOG_LEVEL: "WARN" }
  expect(readSettings(env)).toMatchObject({
    publicUrl: "https://shifts.example.com",
    mailFrom: "Shift Timesheet <no-reply@shifts.example.com>",
    trustProxy: 0,
    logLevel: "warn",
  })
  expect(readSettings({ HOST: "::1" }).publicUrl).toBe("http://[::1]:3000")
})

test.each([
  ["PORT", "eighty"],
  ["PORT", "65536"],
  ["DATABASE_URL", "mysql://root:hunter2@localhost/shifts"],
  ["SMTP_URL", "me:hunter2@mail.example.com"],
  ["MAIL_FROM", "Just a name"],
  ["PUBLIC_URL", "www.example.com"],
  ["PUBLIC_URL", "https://example.com/shifts"],
  ["SECRET", "hunter2"],
  ["TRUST_PROXY", "true"],
  ["RATE_LIMIT_SCALE", "-3"],
  ["RATE_LIMIT_SCALE", "1,5"],
  ["LOG_LEVEL", "loud"],
])("%s=%s gets one line, which names the setting and never repeats its value", (name, value) => {
  const read = () => readSettings({ [name]: value })
  expect(read).toThrow(OperatorError)
  expect(read).toThrow(new RegExp(`^${name} must [^\n]+$`))
  expect(read).not.toThrow(value)
})

test("the secret is made once, and the folder is its owner's alone", () => {
  const DATA_DIR = join(scratchFolder(), "new")
  const { secret } = readConfig({ DATA_DIR })
  expect(secret).toHaveLength(43)
  expect(readConfig({ DATA_DIR }).secret).toBe(secret)
  expect(readConfig({ DATA_DIR: scratchFolder() }).secret).not.toBe(secret)
  expect(readConfig({ DATA_DIR, SECRET: "s".repeat(32) }).secret).toBe("s".repeat(32))
  expect(statSync(DATA_DIR).mode & 0o777).toBe(0o700)
  expect(statSync(join(DATA_DIR, "secret")).mode & 0o777).toBe(0o600)
})

test("a DATA_DIR that is a file is refused by name", () => {
  const DATA_DIR = join(scratchFolder(), "file")
  writeFileSync(DATA_DIR, "")
  expect(() => readConfig({ DATA_DIR })).toThrow(/^DATA_DIR must be a folder/)
})
