import { CODE_LIFE_SECONDS, MISSES_PER_DAY, type Purpose } from "@core/rules/codeAttempts"

import type { Mail } from "../../gateways/mail.gateway"
import { renderMail } from "../../gateways/mailLayout"

// Lines of plain ASCII under 76 characters, markup included, are sent with no transfer encoding.
const WORDING: Record<Purpose, { subject: string; use: string; ifNotYou: string }> = {
  signIn: {
    subject: "is your Shift Timesheet sign-in code",
    use: "Enter this code to sign in.",
    ifNotYou: "If you did not ask for it, you can ignore this email.",
  },
  deleteAccount: {
    subject: "is your code to delete your Shift Timesheet account",
    use: "Enter this code only if you want to delete your account.",
    ifNotYou: "If you did not ask for it, ignore it: nothing will be deleted.",
  },
  oldAddress: {
    subject: "is your code to change your Shift Timesheet address",
    use: "Enter this code to move your account to another email address.",
    ifNotYou: "If you did not ask for it, sign out your other devices in Profile.",
  },
  newAddress: {
    subject: "is your code to confirm your new Shift Timesheet address",
    use: "Enter this code to use this address for your account.",
    ifNotYou: "If you did not ask for it, you can ignore this email.",
  },
}

export function codeMail(to: string, purpose: Purpose, code: string): Mail {
  const { subject, use, ifNotYou } = WORDING[purpose]
  const expiry = `It works once and expires in ${CODE_LIFE_SECONDS / 60} minutes.`
  return renderMail({
    to,
    subject: `${code} ${subject}`,
    code,
    paragraphs: [use, expiry, "Never share it, not even with your manager.", ifNotYou],
  })
}

export function pausedMail(to: string): Mail {
  return renderMail({
    to,
    subject: "Shift Timesheet has paused sign-in for your address",
    paragraphs: [
      `A wrong code was entered for this address ${MISSES_PER_DAY} times in a day, so codes are paused for up to 24 hours.`,
      "Devices that are signed in carry on as usual, and a stranger cannot pause one that has signed in before. If this was not you, there is nothing you need to do.",
      "To sign in sooner, open Profile, then Devices, on a device that is signed in, and lift the pause. If you have none, whoever runs your server can clear it.",
    ],
  })
}
