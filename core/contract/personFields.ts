import { isPhoneNumber } from "../rules/phone"
import { asciiDigits } from "../rules/text"
import { typedLine } from "./common"

export const personName = typedLine("Your name", 100).min(1, "Enter your name")

/** An empty number clears it. */
export const phoneNumber = typedLine("The phone number", 40)
  .overwrite((text) =>
    asciiDigits(text.normalize("NFKC"))
      .replace(/\p{Cf}/gu, "")
      .replace(/\p{Pd}/gu, "-")
      .trim(),
  )
  .refine(
    (text) => text === "" || isPhoneNumber(text),
    "Enter a phone number, such as +44 7700 900123",
  )
