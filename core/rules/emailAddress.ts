const MAX_LENGTH = 254
const MAX_MAILBOX_LENGTH = 64

const ATOM = /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+$/u
const LABEL = /^(?!-)[\p{L}\p{M}\p{N}-]{1,63}(?<!-)$/u
const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/

/** A domain in another script has an ASCII spelling too, and both must be one account. */
function asciiDomain(domain: string): string {
  if (/^[ -~]*$/.test(domain) || /[\s/\\?#:%]/.test(domain)) return domain
  try {
    return new URL(`http://${domain}`).hostname
  } catch {
    return ""
  }
}

const IN_BRACKETS = /^([^<>]*)<([^<>]*)>\s*[,;]?$/

/** The address alone, from the forms that mail programs copy: `Name <address>` and `mailto:`. */
function unwrapped(text: string): string {
  const [, name = "", inner = text] = IN_BRACKETS.exec(text) ?? []
  const address = inner.trim().replace(/^mailto:\s*([^?]*)(\?.*)?$/, "$1")
  // Another address before the brackets makes this a list, which must stay whole to be refused.
  return name.replace(address, "").includes("@") ? text : address
}

/** The name in `Name <address>`, if there is one. */
export function displayNameIn(typed: string): string | null {
  const name = IN_BRACKETS.exec(typed.trim())?.[1]
    ?.trim()
    .replace(/^(["'])(.*)\1$/, "$2")
  return name && !name.includes("@") ? name : null
}

/** The one spelling under which an address is stored, limited and mailed. Dots and tags stay. */
export function tidyAddress(typed: string): string {
  if (LINE_BREAK.test(typed)) return typed
  const plain = typed
    .replace(/\p{Cf}/gu, "")
    .replace(/’/g, "'")
    .normalize("NFKC")
    .toLowerCase()
    .normalize("NFKC")
    .trim()
  const text = unwrapped(plain)
  const at = text.lastIndexOf("@") + 1
  return at === 0 ? text : text.slice(0, at) + asciiDomain(text.slice(at))
}

/** What is wrong with a tidied address, in words fit to show, or null. */
export function addressFault(address: string): string | null {
  if (address === "") return "Enter your email address"
  if (LINE_BREAK.test(address)) return "An email address cannot have a line break"
  const [mailbox = "", domain = "", ...others] = address.split("@")
  if (others.length > 0) return "Enter just one email address"
  if (address.length > MAX_LENGTH || mailbox.length > MAX_MAILBOX_LENGTH) {
    return "That email address is too long"
  }
  if (/\s/.test(address)) return "An email address cannot have a space in it"
  const labels = domain.split(".")
  const wellFormed =
    mailbox.split(".").every((atom) => ATOM.test(atom)) &&
    labels.length > 1 &&
    labels.every((label) => LABEL.test(label)) &&
    !/\.\d+$/.test(domain)
  return wellFormed ? null : "Enter an email address like name@example.com"
}

/** The people in a store reviewer's sample organisation have addresses here, where no mail goes. */
export const SAMPLE_DOMAIN = "sample.invalid"

export function isSampleAddress(address: string): boolean {
  return address.endsWith(`@${SAMPLE_DOMAIN}`)
}
