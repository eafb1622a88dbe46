/** The message of the 401 that a deleted account's tokens get. */
export const ACCOUNT_DELETED = "This account was deleted."

/** How many addresses a shared device keeps a key for. */
export const MAX_DEVICE_KEYS = 20
