import { type Environment, readConfig, readSettings } from "../config"
import type { Context } from "../context"
import { toDatabase } from "../database/database"
import { withExistingData } from "../database/existing"
import { migrationNames } from "../database/migrationNames"
import { addReviewerSignIn, removeReviewerSignIn } from "../demo/reviewer"
import { openContext } from "../openContext"
import { OperatorError } from "../operatorError"
import { appointManager } from "../services/members/successor.service"
import { clearSignInWait } from "../services/signIn/signInWait.service"

function withContext<T>(env: Environment, work: (ctx: Context) => Promise<T>): Promise<T> {
  return withExistingData(readSettings(env), async (engine, migrations) => {
    // Upgrading here could change the tables under an older server that is still running.
    if (migrations.length < migrationNames().length) {
      throw new OperatorError(
        "The data is from an older release. Start this one once to upgrade it.",
      )
    }
    const ctx = await openContext(readConfig(env), await toDatabase(engine))
    return work(ctx).finally(() => ctx.mail.close())
  })
}

export async function clearWait(env: Environment, email: string): Promise<string> {
  const hadWait = await withContext(env, (ctx) => clearSignInWait(ctx, email))
  return hadWait ? `${email} can ask for a new code now.` : `${email} had no wait to clear.`
}

export async function appoint(
  env: Environment,
  organisation: string,
  email: string,
): Promise<string> {
  const name = await withContext(env, (ctx) => appointManager(ctx, organisation, email))
  return `${email} is now a manager of ${name}.`
}

export async function addReviewer(env: Environment): Promise<string> {
  const { email, code } = await withContext(env, addReviewerSignIn)
  return [
    "This sign-in opens a sample organisation, and works until remove-reviewer is run.",
    `  Email  ${email}`,
    `  Code   ${code}`,
    "The reviewer enters the email, taps Send code, and types this code. No email is sent.",
  ].join("\n")
}

export async function removeReviewer(env: Environment): Promise<string> {
  const existed = await withContext(env, removeReviewerSignIn)
  return existed ? "The reviewer's sign-in has been removed." : "There is no reviewer's sign-in."
}
