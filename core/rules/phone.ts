const NUMBER = /^\(?\+?[ ()./-]*(\d[ ()./-]*){5,17}$/
const EXTENSION = /[ ,]*\(?(?:extension|extn?|x|#)[.:]? ?(\d{1,6})\)?$/i

/** Whether tidied text is a phone number, with or without an extension. */
export function isPhoneNumber(text: string): boolean {
  return NUMBER.test(text.replace(EXTENSION, ""))
}

/** The number as a `tel:` link takes it. The comma makes the phone pause before the extension. */
export function dialString(phone: string): string {
  const extension = EXTENSION.exec(phone)?.[1]
  // In "+44 (0)20…" the zero is dialled only from inside the country.
  const number = phone.replace(EXTENSION, "").replace(/^(\+\d+ ?)\(0\)/, "$1")
  return number.replace(/[^\d+]/g, "") + (extension ? `,${extension}` : "")
}
