import "@/config/intl"

import { formatMoney } from "@core/rules/money"
import { dateIn, instantsAt, timeIn } from "@core/rules/time"

test("a phone's polyfilled Intl gives each organisation's own times", () => {
  expect(Intl.DateTimeFormat).toHaveProperty("polyfilled", true)
  expect(timeIn("2027-07-01T12:00:00Z", "Europe/London")).toBe("13:00")
  expect(timeIn("2027-07-01T12:00:00Z", "Asia/Kathmandu")).toBe("17:45")
  expect(timeIn("2027-07-01T12:00:00Z", "Asia/Calcutta")).toBe("17:30")
  expect(timeIn("2027-07-01T12:00:00Z", "America/St_Johns")).toBe("09:30")
  expect(timeIn("2027-07-01T12:00:00Z", "UTC")).toBe("12:00")
  expect(dateIn("2027-01-01T11:30:00Z", "Pacific/Auckland")).toBe("2027-01-02")
  expect(instantsAt("2027-03-28", "01:30", "Europe/London")).toHaveLength(0)
  expect(instantsAt("2027-10-31", "01:30", "Europe/London")).toHaveLength(2)
})

test("and writes money as a browser does", () => {
  expect(Intl.NumberFormat).toHaveProperty("polyfilled", true)
  expect(formatMoney(125_050, "GBP")).toBe("£1,250.50")
  expect(formatMoney(1250, "JPY")).toBe("¥1,250")
  expect(formatMoney(1250, "KWD")).toBe("KWD\u00a01.250")
})
