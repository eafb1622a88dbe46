// What the privacy page says. A change to what is stored, or for how long, must be made here too.

export interface PrivacySection {
  title: string
  paragraphs?: string[]
  entries?: [term: string, detail: string][]
}

export const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    title: "What is stored, and for how long",
    entries: [
      [
        "Your account",
        "Your email address, name, phone number if you give one, alert settings and availability. Kept until you delete the account.",
      ],
      [
        "Your work",
        "Your organisations, job roles and payroll ID; offers and your answers; bookings, check-in times, timesheets and pay; and a history of who changed them. These are the organisation's records, and are kept with no time limit.",
      ],
      [
        "Messages",
        "What you write and the photos and files that you attach. Kept until you delete the message or a manager removes it. Which messages you have reported, and whose you have hidden, is kept until you delete the account.",
      ],
      [
        "Location",
        "Read only while you share it in a conversation, for 15, 30 or 60 minutes. Only the latest position is stored, and it is erased when the share ends. Checking in records a time and no location.",
      ],
      ["Alerts", "Kept for 90 days."],
      [
        "Devices",
        "The kind of each device that is signed in, when it was last used, and its address for notifications. Kept until it signs out, has gone unused for 90 days, or is a year old.",
      ],
      [
        "Invitations",
        "The name, email address, phone number, job roles and payroll ID that a manager gave for you. Kept until you join or it is withdrawn, and for at most 44 days. The address alone may stay for 15 days more.",
      ],
      [
        "Protection against abuse",
        "Sign-in codes, in a scrambled form, and counts of requests by network address. Kept for up to two days. A scrambled key by which a device is recognised at sign-in is kept for two years after its last use.",
      ],
    ],
  },
  {
    title: "Who can see it",
    paragraphs: [
      "The managers of an organisation see its members' names, contact details, availability, shifts and hours. Colleagues see your name, and what you send to a conversation that they are in. Managers see a message that is reported to them. The operator can reach everything on the server.",
      "Nothing is sold or shared for advertising. The operator's mail provider carries codes and alerts to your email address. If you turn on notifications in a browser, that browser's maker relays them, encrypted. Where the phone app shows a map of a shared location, Google supplies the map.",
    ],
  },
  {
    title: "On your device",
    paragraphs: [
      "The app keeps a copy of your lists and recent messages so that it works offline, and removes that copy when you sign out. A check-in that has not been sent stays until it can be. The phone app keeps all this out of the phone's backups.",
    ],
  },
  {
    title: "Deleting your account",
    paragraphs: [
      "Delete your account in Profile, or with the link below. That removes your email address, phone number, devices, availability, alerts and the files that you sent. Timesheets that were approved or await review stay with the organisation under your name, since they are its record of pay. Your messages stay, from “Deleted user”. Scrambled copies of your ended sign-ins stay for 90 days, so that your other devices can be told why they were signed out.",
      "To see or correct what is held about you, ask your manager or the operator.",
    ],
  },
  {
    title: "Backups",
    paragraphs: [
      "Deleted data stays in a backup until that backup is deleted. A server with the built-in database makes its own, which last for up to 8 days. The operator may keep others for longer.",
    ],
  },
]
