import type { MailClass } from "@core/rules/alertKinds"
import { MINUTE_MS } from "@core/rules/time"

interface MailTiming {
  /** The lowest goes first. */
  priority: number
  /** How long an open app has to receive it, or its reader to read it, before it is mailed. */
  waitMs: number
  /** A relay's acceptance is no proof of delivery, so it only puts the mail off. Null cancels it. */
  waitIfPushedMs: number | null
}

export const MAIL_TIMINGS: Record<MailClass, MailTiming> = {
  urgent: { priority: 0, waitMs: 5000, waitIfPushedMs: 2 * MINUTE_MS },
  prompt: { priority: 1, waitMs: 5000, waitIfPushedMs: 15 * MINUTE_MS },
  offer: { priority: 1, waitMs: 5000, waitIfPushedMs: 5 * MINUTE_MS },
  message: { priority: 1, waitMs: 3 * MINUTE_MS, waitIfPushedMs: 3 * MINUTE_MS },
  summary: { priority: 2, waitMs: 30 * MINUTE_MS, waitIfPushedMs: null },
}

/** A conversation that stays unread is mailed again no sooner than this. */
export const SAME_CONVERSATION_GAP_MS = 15 * MINUTE_MS

/** After a mail of offers, further offers wait for a pause in the sending, so that they go as one. */
export const FURTHER_OFFERS = { gapMs: MINUTE_MS, pauseMs: 30_000, atMostMs: 10 * MINUTE_MS }

/** How long an open app has to receive an alert before it is pushed. */
export const PUSH_AFTER_MS = 600
