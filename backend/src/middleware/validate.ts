import { z } from "zod"

import { Refusal } from "../refusal"

const inEnglish = z.locales.en().localeError

/** Used only where the schema has no wording of its own: zod's message, after the field's name. */
const nameTheField: z.core.$ZodErrorMap = (issue) => {
  const field = issue.path?.join(".") || "The request"
  if (issue.input === undefined) return `${field} is missing`
  const wording = inEnglish(issue)
  return `${field}: ${typeof wording === "string" ? wording : wording?.message}`
}

const MAX_FIELDS_NAMED = 20

export function validate<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: nameTheField })
  if (result.success) return result.data
  const issues = result.error.issues.slice(0, MAX_FIELDS_NAMED)
  const firstPerField = issues.map(({ path, message }) => [path.join("."), message]).reverse()
  throw new Refusal(422, "invalid", issues[0]?.message ?? "The request is not valid", {
    fields: Object.fromEntries(firstPerField),
  })
}
