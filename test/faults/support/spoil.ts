import { z } from "zod"

type Path = (string | number)[]

/** A well-formed value for a JSON Schema. `known` gives those that must refer to something real. */
function example(schema: any, known: Record<string, unknown>, name = ""): unknown {
  if (name in known) return known[name]
  const options = schema.anyOf ?? schema.oneOf
  if (options) return example(options[0], known, name)
  if ("const" in schema) return schema.const
  if (schema.enum) return schema.enum[0]
  switch ([schema.type].flat()[0]) {
    case "object":
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .map(([key, inner]) => [key, example(inner, known, key)])
          .filter(([, value]) => value !== undefined),
      )
    case "array":
      return [example(schema.items, known)]
    case "boolean":
      return true
    case "integer":
    case "number":
      return 1
    default:
      return "Sample"
  }
}

export function exampleOf(schema: z.ZodType, known: Record<string, unknown>) {
  return example(z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }), known)
}

export const nested = (depth: number) => "[".repeat(depth) + "]".repeat(depth)

export interface Poison {
  /** As JSON, which can say what JavaScript values cannot. */
  json: string
  /** No field can take it. The rest are only extreme, and may be accepted. */
  bad: boolean
}

const bad = (value: unknown) => ({ json: JSON.stringify(value), bad: true })
const odd = (value: unknown) => ({ json: JSON.stringify(value), bad: false })

const IMPOSSIBLE_DAYS = ["2027-02-30", "2027-13-01", "275760-09-14"]
const FAR_DAYS = ["0000-01-01", "0001-01-01", "1969-12-31", "9999-12-31"]

function poisonsForText(text: string) {
  const rest = text.match(/^\d{4}-\d\d-\d\d(.*)/)?.[1]
  return [
    ...[7, true, [text], { text }].map(bad),
    ...[`${text}\0x`, `${text}\ud800x`, `\udfff${text}`, "x".repeat(20_000)].map(bad),
    ...["", " ", "'; --%_\\", "$1", "__proto__", "\u202e"].map(odd),
    ...(rest === undefined ? [] : IMPOSSIBLE_DAYS.map((day) => bad(day + rest))),
    ...(rest === undefined ? [] : FAR_DAYS.map((day) => odd(day + rest))),
    ...(/^\d\d:\d\d$/.test(text) ? ["25:00", "09:61"].map(bad) : []),
  ]
}

export function poisonsFor(value: unknown): Poison[] {
  const always = [odd(null), { json: nested(20_000), bad: true }]
  if (typeof value === "string") return [...always, ...poisonsForText(value)]
  if (typeof value === "number") {
    const extremes = [-1, 0, 0.5, 2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e300, 5e-324]
    const wrong = ["seven", true, {}].map(bad)
    return [...always, ...wrong, { json: "1e999", bad: true }, ...extremes.map(odd)]
  }
  if (Array.isArray(value)) {
    return [...always, bad("list"), bad({ length: 1 }), odd([]), odd([...value, ...value])]
  }
  return [...always, bad("yes"), bad(7), bad([value])]
}

/** Every value inside `whole`, at any depth, with the way to it. */
export function partsOf(whole: unknown, path: Path = []): { path: Path; value: unknown }[] {
  if (typeof whole !== "object" || whole === null) return []
  return Object.entries(whole).flatMap(([key, value]) => [
    { path: [...path, key], value },
    ...partsOf(value, [...path, key]),
  ])
}

/** `whole` as JSON, with the part at `path` replaced. */
export function spoilt(whole: unknown, path: Path, json: string) {
  const copy = JSON.parse(JSON.stringify(whole))
  path.slice(0, -1).reduce((part, key) => part[key], copy)[path.at(-1)!] = "<poison>"
  return JSON.stringify(copy).replace('"<poison>"', () => json)
}
