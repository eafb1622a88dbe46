import type { LookupFunction } from "node:net"

import { createPushSender, type PushKeys } from "../../gateways/push.gateway"
import { endpointProblem } from "../../gateways/pushEndpoint"
import { type Relay, startRelay } from "./relay"

describe("an endpoint as written", () => {
  // These are only ever parsed. Nothing here opens a connection.
  it.each([
    "http://push.example.com/a",
    "https://user:secret@push.example.com/a",
    "push.example.com",
    "https://localhost/a",
    "https://localhost./a",
    "https://app.localhost/a",
    "https://intranet/a",
    "https://127.0.0.1/a",
    "https://2130706433/a",
    "https://0x7f.1/a",
    "https://0.0.0.0/a",
    "https://10.1.2.3/a",
    "https://100.64.0.1/a",
    "https://169.254.1.1/a",
    "https://192.168.0.1/a",
    "https://[::1]/a",
    "https://[fd00::1]/a",
    "https://[::ffff:10.0.0.1]/a",
  ])("is refused: %s", (endpoint) => {
    expect(endpointProblem(endpoint, [])).toEqual(expect.stringContaining("push endpoint"))
  })

  it("is allowed when public, or listed with its very port, and then only over HTTPS", () => {
    const listed = ["10.1.2.3:8443", "relay:443"]
    const isAllowed = (endpoint: string) => endpointProblem(endpoint, listed) === undefined
    const allowed = ["https://push.example.com/a", "https://10.1.2.3:8443/a", "https://RELAY/a"]
    expect(allowed.filter(isAllowed)).toEqual(allowed)
    expect(["https://10.1.2.3/a", "http://10.1.2.3:8443/a"].filter(isAllowed)).toEqual([])
  })
})

describe("a connection", () => {
  let relay: Relay
  let keys: PushKeys
  const senders = []

  /** Every name leads to the stand-in, so a broken guard could reach nothing else. */
  const lookup: LookupFunction = (_name, { all }, found) =>
    all ? found(null, [{ address: "127.0.0.1", family: 4 }]) : found(null, "127.0.0.1", 4)

  function send(
    { subscription },
    pushAllowHosts: string[],
    { host = "127.0.0.1", trusted = true } = {},
  ) {
    const config = { pushContact: "mailto:operator@example.com", pushAllowHosts }
    const sender = createPushSender(config, { lookup, ca: trusted ? relay.cert : undefined })
    senders.push(sender)
    const endpoint = subscription.endpoint.replace("127.0.0.1", host)
    const message = { payload: "{}", ttlSeconds: 60, urgent: false, topic: "test" }
    return sender.send(keys, { endpoint, ...subscription.keys, ...message })
  }
  const listed = () => [relay.settings.PUSH_ALLOW_HOSTS]

  beforeAll(async () => {
    relay = await startRelay()
    keys = await createPushSender({ pushAllowHosts: [] }).createKeys()
  })
  afterAll(() => {
    senders.forEach((sender) => sender.close())
    return relay.stop()
  })

  it("is not opened to a private address, by number or by a name that leads there", async () => {
    const browser = relay.browser()
    const host = "relay.example.com"
    expect((await send(browser, [])).outcome).toBe("refused")
    expect((await send(browser, listed(), { host })).detail).toMatch(/private IP address/)
    expect(relay.connections()).toBe(0)
    expect((await send(browser, [`${host}:${relay.port}`], { host })).outcome).toBe("accepted")
  })

  it("needs a certificate that verifies, even at a listed relay", async () => {
    const browser = relay.browser()
    expect((await send(browser, listed(), { trusted: false })).detail).toMatch(/certificate/)
    expect(browser.received()).toEqual([])
  })

  it("follows no redirect", async () => {
    const [browser, other] = [relay.browser(), relay.browser()]
    browser.answerWith((reply) =>
      reply.writeHead(307, { Location: other.subscription.endpoint }).end(),
    )
    expect((await send(browser, listed())).outcome).toBe("refused")
    expect(other.received()).toEqual([])
  })

  it("is dropped when the reply is endless, or never comes", async () => {
    const [endless, silent] = [relay.browser(), relay.browser()]
    const dropped = new Promise((resolve) =>
      endless.answerWith((reply) => {
        const more = setInterval(() => reply.write("x".repeat(2048)), 1)
        reply.writeHead(201).on("close", () => resolve(clearInterval(more)))
      }),
    )
    silent.answerWith(() => {})
    const results = await Promise.all([send(endless, listed()), send(silent, listed())])
    await dropped
    expect(results).toMatchObject([
      { outcome: "accepted" },
      { outcome: "busy", detail: expect.stringContaining("no reply in time") },
    ])
  })
})
