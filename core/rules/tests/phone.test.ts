import { phoneNumber } from "../../contract/personFields"
import { dialString } from "../phone"

it.each([
  ["07700 900123", "07700900123"],
  ["+44 (0)20 7946 0000", "+442079460000"],
  ["020 7946 0000 ext. 12", "02079460000,12"],
  ["(555) 010-0000 x12", "5550100000,12"],
  ["020 7946 0000, Extension 345", "02079460000,345"],
])("saves %s as typed, and dials %s", (typed, dialled) => {
  expect([phoneNumber.parse(typed), dialString(typed)]).toEqual([typed, dialled])
})

it.each(["ext. 12", "1234", "020 7946 0000 ext.", "call me"])("refuses %s", (typed) => {
  expect(phoneNumber.safeParse(typed).success).toBe(false)
})
