import { addressFault, tidyAddress } from "./emailAddress"

const COMMON_DOMAINS = [
  ...["gmail.com", "googlemail.com", "icloud.com", "outlook.com", "protonmail.com"],
  ...["hotmail.com", "hotmail.co.uk", "yahoo.com", "yahoo.co.uk", "live.com", "live.co.uk"],
  ...["btinternet.com", "comcast.net", "bigpond.com"],
]

/** Real providers that are one slip away from a common one. */
const LOOK_ALIKES = ["mail.com", "email.com", "ymail.com", "cloud.com", "protonmail.ch"]

/** Whether one letter is missing, extra, wrong, or swapped with the next. */
function isOneSlipFrom(typed: string, domain: string): boolean {
  let at = 0
  while (at < typed.length && typed[at] === domain[at]) at += 1
  const [rest, wanted] = [typed.slice(at), domain.slice(at)]
  return (
    rest === wanted.slice(1) ||
    rest.slice(1) === wanted ||
    rest.slice(1) === wanted.slice(1) ||
    rest.charAt(1) + rest.charAt(0) + rest.slice(2) === wanted
  )
}

/** The address that was probably meant, if the domain is a near miss of a common one. */
export function suggestAddress(typed: string): string | null {
  const address = tidyAddress(typed)
  if (addressFault(address)) return null
  const [mailbox, domain = ""] = address.split("@")
  if (COMMON_DOMAINS.includes(domain) || LOOK_ALIKES.includes(domain)) return null
  const meant = COMMON_DOMAINS.find((common) => isOneSlipFrom(domain, common))
  return meant ? `${mailbox}@${meant}` : null
}
