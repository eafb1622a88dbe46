export const MAX_LIST_ROWS = 5000
export const MAX_LIST_BYTES = 5 * 1024 * 1024
export const LIST_TOO_LARGE = "A list can be at most 5 MB. Remove the other sheets or split it."

export const INVITATION_DAYS = 14
/** For an organisation, and for one manager across organisations. The longest list fits in a day. */
export const INVITATIONS_PER_DAY = MAX_LIST_ROWS
export const MAILS_PER_ADDRESS_PER_DAY = 3
