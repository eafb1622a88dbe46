import { searchKey } from "@core/rules/text"

export type ListField =
  "name" | "firstName" | "middleName" | "lastName" | "email" | "phone" | "jobRoles" | "payrollId"

/** Matched without case, accents, spaces or punctuation. Of two columns, the earlier pattern wins. */
const HEADINGS: [ListField, RegExp][] = [
  ["email", /^(personal|primary|contact|staff|employee)?e?mail(address|addr|adresse|id)?e?s?$/],
  ["email", /^((work|home|other)email(address)?|courriel|correo(electronico)?|adresse?e?mail)$/],
  ["firstName", /^((legal)?(first|given|fore|christian)(names?)?|fname|prenom|vorname)$/],
  ["middleName", /^middlenames?$/],
  ["lastName", /^((legal)?(last|family|sur|second)(names?)?|lname|nachname|apellidos?)$/],
  ["name", /^(full|staff|employee|worker|legal|contact|member|display)?(full)?names?$/],
  ["name", /^(staff(member)?|employee|worker|person|teammember|nom|nombre|naam)$/],
  ["phone", /^(mobile?|mob|cell)(phone|tel)?(number|num|no|nr)?$/],
  ["phone", /^(contact|home|work)?(phone|telephone|tel|telefono?)(number|num|no|nr)?s?$/],
  ["phone", /^contact(number|num|no)$/],
  ["jobRoles", /^((job|staff|work)?(role|position)|job(title)?|skill|function)s?\d*$/],
  ["payrollId", /^payroll(id|number|num|no|nr|ref|reference|code)?$/],
  ["payrollId", /^(employee|emp|staff|worker|works|personnel|pay)(id|number|num|no|nr|ref|code)$/],
  ["payrollId", /^id$/],
]

export interface Heading {
  field: ListField
  /** Lower is a surer match. */
  rank: number
}

/** What a column's heading means, if it is one of the usual ones. */
export function readHeading(cell: string): Heading | null {
  if (cell.length > 60 || cell.includes("@")) return null
  const key = searchKey(cell)
    .replace(/\(.*\)/, "")
    .replace(/(?<=.)#/, "no")
    .replace(/[^a-z0-9]/g, "")
  const rank = HEADINGS.findIndex(([, pattern]) => pattern.test(key))
  const field = HEADINGS[rank]?.[0]
  return field ? { field, rank } : null
}
