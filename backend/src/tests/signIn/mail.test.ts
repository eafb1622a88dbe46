import { once } from "node:events"

import { simpleParser } from "mailparser"
import { createTransport } from "nodemailer"
import { SMTPServer } from "smtp-server"

import { createMailer, tlsPolicy } from "../../gateways/mail.gateway"
import { renderMail } from "../../gateways/mailLayout"
import { codeIn, MINUTE } from "../support/fakes"
import { ok } from "../support/http"
import { until } from "../support/until"
import { startWorld, type World } from "../support/world"
import { signInSteps } from "./signInSteps"

const refusal = (responseCode: number, message: string) =>
  Object.assign(new Error(message), { responseCode })

let world: World
let smtp: SMTPServer
let port = 0
let received: Awaited<ReturnType<typeof simpleParser>>[]
let fault: { recipient?: Error; quoteSubject?: boolean; stall?: boolean; neverAnswer?: boolean }
let stalled: number

async function listen() {
  // It offers STARTTLS with a certificate that does not verify, as many local servers do.
  smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    logger: false,
    onRcptTo: (_address, _session, done) => (fault.stall ? stalled++ : done(fault.recipient)),
    async onData(stream, _session, done) {
      const mail = await simpleParser(stream)
      received.push(mail)
      if (fault.neverAnswer) return
      done(fault.quoteSubject ? refusal(554, `Spam: ${mail.subject}`) : undefined)
    },
  }).on("error", () => {})
  await once(smtp.listen(port, "127.0.0.1"), "listening")
  port = smtp.server.address().port
}
const stop = () => new Promise((stopped) => smtp.close(stopped))
const lastCode = () => codeIn(received.at(-1)?.subject)!

beforeAll(async () => {
  await listen()
  const MAIL_FROM = "Harbour Café <shifts@example.com>"
  world = await startWorld({ env: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM } })
})
beforeEach(() => {
  received = []
  fault = {}
  stalled = 0
})
afterAll(async () => {
  await world.close()
  await stop()
})

it("mails text and HTML, with the code first, its expiry, and no links or images", async () => {
  const { email, ask, verify } = signInSteps(world, "o'neil+work@example.com")
  await ok(ask())
  const [{ subject, text, html, from, to, messageId, date }] = received
  expect(subject).toBe(`${lastCode()} is your Shift Timesheet sign-in code`)
  expect(from.value).toEqual([{ name: "Harbour Café", address: "shifts@example.com" }])
  expect([to.text, typeof messageId, date instanceof Date]).toEqual([email, "string", true])
  for (const part of [text, html]) {
    expect(part).toContain(lastCode())
    expect(part).toContain("expires in 10 minutes")
    expect(part).not.toMatch(/https?:|<a\b|<img|url\(/i)
  }
  expect((await verify(lastCode())).status).toBe(200)
})

it("carries any text whole, and never as markup or a header", async () => {
  const words = `<b>Zoë</b> & 李\n.\n${"long ".repeat(400)}end`
  const subject = "Shift at Café\r\nBcc: eve@example.com"
  await world.ctx.mail.send(renderMail({ to: "zoë@example.com", subject, paragraphs: [words] }))
  const [mail] = received
  expect([mail.subject, mail.bcc]).toEqual(["Shift at Café Bcc: eve@example.com", undefined])
  expect(mail.text.trim()).toBe(words)
  expect(mail.html).not.toContain("<b>")
})

it.each([
  [550, "5.1.1 No such user", 422, "email_refused"],
  [451, "4.7.1 Try later", 503, "mail_down"],
  [554, "5.7.1 Relay access denied", 503, "mail_down"],
  [530, "5.7.0 Authentication required", 503, "mail_down"],
])(
  "answers a recipient's %i %s with %i %s, and spends no wait",
  async (smtpCode, why, status, code) => {
    const { ask } = signInSteps(world)
    fault.recipient = refusal(smtpCode, why)
    const reply = await ask()
    expect([reply.status, reply.body.error.code]).toEqual([status, code])
    fault = {}
    expect((await ask()).status).toBe(200)
  },
)

it("keeps both earlier codes and the hour's allowance through an outage, then recovers", async () => {
  const [ada, bo] = [signInSteps(world), signInSteps(world)]
  await ok(ada.ask())
  const oldest = lastCode()
  world.clock.advance(MINUTE)
  await ok(ada.ask())
  world.clock.advance(MINUTE)
  await stop()
  for (let tries = 0; tries < 11; tries++) {
    const replies = await Promise.all([ada.ask(), bo.ask()])
    expect(replies.map(({ body }) => body.error.code)).toEqual(["mail_down", "mail_down"])
  }
  expect((await ada.verify(oldest)).status).toBe(200)
  await listen()
  expect((await bo.ask()).status).toBe(200)
})

it("gives up on a silent server, holding no database connection meanwhile", async () => {
  const ada = await world.person()
  fault.stall = true
  let answered = 0
  const asking = Array.from({ length: 25 }, () =>
    signInSteps(world)
      .ask()
      .finally(() => answered++),
  )
  await until(() => stalled >= 3)
  await ok(ada.patch("/me", { name: "Ada" }))
  expect(answered).toBe(0)
  expect((await Promise.all(asking)).map(({ status }) => status)).toEqual(asking.map(() => 503))
  expect(world.logs.findLast(({ err }) => err).err.message).toBe(
    "the mail server took more than 8000 ms",
  )
  fault = {}
  expect((await signInSteps(world).ask()).status).toBe(200)
})

it("accepts the code of a mail that was taken but not answered in time", async () => {
  const { ask, verify } = signInSteps(world)
  fault.neverAnswer = true
  const first = ask()
  await until(() => received.length > 0)
  // The second request shares the first one's fate, and is not told that a code was sent.
  for (const { status, body } of await Promise.all([first, ask()])) {
    expect([status, body.error.code, body.error.codeLiveSeconds]).toEqual([503, "mail_down", 600])
  }
  const late = lastCode()
  fault = {}
  await ok(ask())
  expect((await verify(late)).status).toBe(200)
})

it("keeps a refused mail's code out of the log and the reply, and out of use", async () => {
  const { ask, verify } = signInSteps(world)
  fault.quoteSubject = true
  const { status, body } = await ask()
  expect(status).toBe(503)
  expect(JSON.stringify([body, world.logs])).not.toContain(lastCode())
  expect((await verify(lastCode())).body.error.code).toBe("code_expired")
})

describe("TLS", () => {
  it.each(["localhost", "LOCALHOST", "127.0.0.1", "127.8.9.1", "[::1]"])(
    "is waived for %s",
    (host) => {
      expect(tlsPolicy(`smtp://user:pw@${host}:25`)).toEqual({ ignoreTLS: true })
    },
  )

  it.each(["mail.example.com", "127.example.com", "localhost.example.com", "192.0.2.1"])(
    "is required for %s",
    (host) => expect(tlsPolicy(`smtp://${host}:587`)).toEqual({ requireTLS: true }),
  )

  it("once required, cannot be waived by the URL or met by a bad certificate", async () => {
    const transport = createTransport({
      url: `smtp://127.0.0.1:${port}?ignoreTLS=true&requireTLS=false`,
      ...tlsPolicy("smtp://mail.example.com"),
    })
    const mail = { from: "a@example.com", to: "b@example.com", text: "123456" }
    await expect(transport.sendMail(mail)).rejects.toThrow(/certificate/)
    expect(received).toEqual([])
  })
})

it("prints mail in the terminal when there is no SMTP_URL, without control characters", async () => {
  const write = jest.spyOn(process.stdout, "write").mockReturnValue(true)
  const draft = { to: "ada@example.com", subject: "004217 is it", paragraphs: ["a\u001b[2Jb"] }
  await createMailer({ mailFrom: "shifts@example.com" }).send(renderMail(draft))
  const [[printed]] = write.mock.calls
  write.mockRestore()
  expect(printed).toContain("To: ada@example.com\nSubject: 004217 is it\n\na [2Jb")
})
