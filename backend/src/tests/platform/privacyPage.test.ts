import { sharedWorld } from "../support/suite"

describe("with an operator's name", () => {
  const world = sharedWorld({ env: { OPERATOR_NAME: `Tom & Jo's <Events>` } })

  test("anyone can read the page, which names them as text", async () => {
    const response = await fetch(`${world.url}/privacy`)
    expect(response.headers.get("content-type")).toMatch(/^text\/html/)
    const page = await response.text()
    expect(page).toContain("run by <bdi>Tom &#38; Jo&#39;s &#60;Events&#62;</bdi>")
    expect(page).toContain('href="/delete-account"')
  })
})

describe("with a policy of the operator's own", () => {
  const world = sharedWorld({ env: { PRIVACY_URL: "https://example.com/legal/privacy" } })

  test("the app's link leads there", async () => {
    const response = await fetch(`${world.url}/privacy`, { redirect: "manual" })
    expect([response.status, response.headers.get("location")]).toEqual([
      302,
      "https://example.com/legal/privacy",
    ])
  })
})
