import type { Context } from "../../context"

/** Why this node's last mail failed, if that is for the operator to mend. It is safe to show anyone. */
export function mailProblem({ mail: { fault } }: Pick<Context, "mail">): string | undefined {
  if (!fault) return undefined
  // Without a reply, the message is the network's, which names the mail server's address.
  return `Mail is failing: ${fault.reply ? fault.message : "the mail server cannot be reached"}.`
}
