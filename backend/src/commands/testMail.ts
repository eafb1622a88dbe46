import { emailAddress } from "@core/contract/signInFields"

import { type Environment, readSettings } from "../config"
import { createMailer, type MailError } from "../gateways/mail.gateway"
import { renderMail } from "../gateways/mailLayout"
import { OperatorError } from "../operatorError"

/** Opens no database, so it works while the server runs. */
export async function testMail(env: Environment, typed: string): Promise<string> {
  const settings = readSettings(env)
  const { data: to } = emailAddress.safeParse(typed)
  if (!to) throw new OperatorError(`"${typed}" is not an email address.`)
  if (!settings.smtpUrl) {
    throw new OperatorError(
      "SMTP_URL is not set, so mail is printed in the server's terminal and not sent.",
    )
  }
  const mailer = createMailer(settings)
  const link = { label: "Links in mail lead to", url: settings.publicUrl }
  const paragraphs = ["Your Shift Timesheet server can send mail.", { link }]
  try {
    await mailer.send(renderMail({ to, subject: "Shift Timesheet test mail", paragraphs }))
  } catch (error) {
    const { message, reply } = error as MailError
    const said = reply ? `\nIt said: ${reply.replace(/\p{Cc}+/gu, " ")}` : ""
    throw new OperatorError(`The mail was not sent: ${message}.${said}`)
  } finally {
    mailer.close()
  }
  return `The mail server accepted a mail from ${settings.mailFrom} to ${to}. Check that it arrives, and not as spam.`
}
