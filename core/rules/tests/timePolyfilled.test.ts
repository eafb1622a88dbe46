import { formatMoney } from "../money"
import { timeCases } from "./timeCases"

/** What a phone loads in place of its own Intl, here with every part forced on. */
const POLYFILLS = [
  "getcanonicallocales/polyfill-force",
  "locale/polyfill-force",
  "pluralrules/polyfill-force",
  "pluralrules/locale-data/en",
  "numberformat/polyfill-force",
  "numberformat/locale-data/en",
  "datetimeformat/polyfill-force",
  "datetimeformat/locale-data/en",
  "datetimeformat/add-all-tz",
]

beforeAll(async () => {
  for (const name of POLYFILLS) await import(`@formatjs/intl-${name}.js`)
})

test("the polyfills are the ones in use, and format money as the server does", () => {
  expect(Intl.DateTimeFormat).toHaveProperty("polyfilled", true)
  expect([formatMoney(125050, "GBP"), formatMoney(1200, "JPY")]).toEqual(["£1,250.50", "¥1,200"])
})

timeCases()
