import { notFound } from "../../refusal"

export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw notFound()
  return row
}
