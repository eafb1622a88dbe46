import { strToU8, zipSync } from "fflate"

type Cell = string | number | null

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"'
const OFFICE = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"

function cellXml(value: Cell, ref: string) {
  if (value === null) return ""
  if (typeof value === "number") return `<c r="${ref}"><v>${value}</v></c>`
  return `<c r="${ref}" t="inlineStr"><is><t>${value.replace(/&/g, "&amp;")}</t></is></c>`
}

function rowsXml(rows: Cell[][]) {
  return rows
    .map((cells, y) => {
      const xml = cells.map((value, x) => cellXml(value, String.fromCharCode(65 + x) + (y + 1)))
      return `<row r="${y + 1}">${xml.join("")}</row>`
    })
    .join("")
}

/** An .xlsx file. Each sheet is its rows, or the XML of its rows. */
export function workbook(sheets: Record<string, Cell[][] | string>, otherParts = {}) {
  const names = Object.keys(sheets)
  const each = (xml: (name: string, n: number) => string) =>
    names.map((name, index) => xml(name, index + 1)).join("")
  const parts = {
    ...otherParts,
    "xl/workbook.xml": `<workbook ${MAIN} xmlns:r="${OFFICE}"><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n}" r:id="rId${n}"/>`)}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${each((_, n) => `<Relationship Id="rId${n}" Type="${OFFICE}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
  }
  Object.values(sheets).forEach((rows, index) => {
    const xml = typeof rows === "string" ? rows : rowsXml(rows)
    parts[`xl/worksheets/sheet${index + 1}.xml`] =
      `<worksheet ${MAIN}><sheetData>${xml}</sheetData></worksheet>`
  })
  const files = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])
  return Buffer.from(zipSync(Object.fromEntries(files)))
}
