import { readFileSync } from "node:fs"
import { join } from "node:path"

import { stringify } from "csv-stringify/sync"
import fc from "fast-check"

import { Refusal } from "../../refusal"
import { readPeople } from "../../services/invitations/readPeople"
import { workbook } from "./workbook"

const ROLES = [
  { id: "waiter", name: "Waiter" },
  { id: "bar", name: "Bartender" },
  { id: "floor", name: "Bar & floor" },
]
const read = (list: string | Buffer) => readPeople(Buffer.from(list), ROLES)
const people = async (list: string | Buffer) =>
  (await read(list)).rows.map(({ line, status, ...person }) => Object.values(person))

const ADA = ["Ada Okafor", "ada@example.com", "07700 900001", ["waiter"], "P001", null]
const ZOE = ["Zoë Müller", "zoe@example.com", "+44 7700 900002", ["waiter", "bar"], "P002", null]
const CELLS = [
  ["Name", "Email", "Phone", "Job roles", "Payroll ID"],
  ["Ada Okafor", "ada@example.com", "07700 900001", "Waiter", "P001"],
  ["Zoë Müller", "zoe@example.com", "+44 7700 900002", "Waiter, Bartender", "P002"],
]

it("reads the sample list", async () => {
  const rows = await people(readFileSync(join(__dirname, "lists/sample-team.csv")))
  expect(rows.slice(0, 2)).toEqual([ADA, ZOE])
  expect(rows[4]).toEqual(["Dee Sample", "dee@example.com", null, ["waiter"], null, null])
})

it("reads any column order and delimiter, with or without a header, title or empty rows", async () => {
  const layout = fc.record({
    order: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
    delimiter: fc.constantFrom(",", ";", "\t", "xlsx"),
    ending: fc.constantFrom("\n", "\r\n", "\r"),
    header: fc.boolean(),
    title: fc.boolean(),
    gaps: fc.boolean(),
    bom: fc.boolean(),
    quoted: fc.boolean(),
  })
  await fc.assert(
    fc.asyncProperty(layout, async ({ order, delimiter, ending, header, title, gaps, ...rest }) => {
      const ordered = CELLS.slice(header ? 0 : 1).map((row) => order.map((at) => row[at]!))
      const rows = [...(title ? [["Sample staff, spring"]] : []), ...ordered].flatMap((row) =>
        gaps ? [row, ["", "", "", "", ""]] : [row],
      )
      const list =
        delimiter === "xlsx"
          ? workbook({ Team: rows })
          : stringify(rows, { delimiter, record_delimiter: ending, ...rest })
      expect(await people(list)).toEqual([ADA, ZOE])
    }),
    { seed: 3, numRuns: 200 },
  )
})

it.each([
  [
    "names apart, and other headings",
    "Staff No.;SURNAME;First name;E-mail address;Mobile #;Position(s);Town\nP001;Okafor;Ada; ADA@Example.com ;07700 900001;waiters;Bath",
  ],
  ["names apart with no header", "Ada,Okafor,ada@example.com,07700 900001,Waiter,P001"],
  ["row numbers", "1\tAda Okafor\tada@example.com\t07700 900001\tWaiter\tP001"],
  [
    "a title that holds an address, and a repeated header",
    `Sent by office@example.com\n${CELLS[0]}\n${CELLS[1]}\n${CELLS[0]}`,
  ],
  [
    "a spreadsheet's ways of keeping text",
    `${CELLS[0]}\nAda Okafor,mailto:ada@example.com,'07700 900001,Waiter.,"=""P001"""`,
  ],
])("reads %s", async (_, list) => {
  expect(await people(list)).toEqual([ADA])
})

it("reads bare addresses, and those copied from a mail program", async () => {
  expect(await people("Ada Okafor <ada@example.com>\nbo@example.com")).toEqual([
    ["Ada Okafor", "ada@example.com", null, [], null, null],
    [null, "bo@example.com", null, [], null, null],
  ])
})

it("keeps a separator inside a role's name, and drops the .0 of a number", async () => {
  const [row] = await people("Email,Role,Role 2,Payroll\na@example.com,bar & Floor,Waiter,1001.0")
  expect(row.slice(3)).toEqual([["floor", "waiter"], "1001", null])
})

it.each([
  ["Ada,,,,", /no email address/],
  ["Ada,ada@example,,,", /like name@example.com/],
  ["Ada,ada@example.com,4.47701E+11,,", /rounded a number to 4.47701E\+11/],
  ["Ada,ada@example.com,ask Bo,,", /phone number/],
  ["Ada,ada@example.com,,Chef,", /no job role called "Chef"/],
  ["Ada,ada@example.com,,Waiter,Bartender,P001", /more cells than the header/],
])("names the line and the problem of %s", async (row, cause) => {
  const { rows } = await read(`${CELLS[0]}\n${CELLS[1]}\n\n${row}`)
  expect(rows.map(({ line, status }) => [line, status])).toEqual([
    [2, "ready"],
    [4, "problem"],
  ])
  expect(rows[1].problem).toMatch(cause)
})

it("says which sheets and columns it did not read", async () => {
  const Team = CELLS.map((row, at) => [...row, at === 0 ? "Born" : 1990])
  const { rows, notes } = await read(workbook({ Cover: [["Sample"]], Team, Leavers: CELLS }))
  expect(rows).toHaveLength(2)
  expect(notes).toEqual(['Only the sheet "Team" was read, and not "Leavers".', "Not read: Born."])
})

it("warns that zeros added by a number format are not read", async () => {
  const styles =
    '<styleSheet><numFmts><numFmt numFmtId="164" formatCode="00000"/></numFmts></styleSheet>'
  const { notes } = await read(workbook({ Team: CELLS }, { "xl/styles.xml": styles }))
  expect(notes).toEqual([expect.stringContaining("paste the rows instead")])
})

const many = (count: number) =>
  `Email\n${Array.from({ length: count }, (_, n) => `p${n}@example.com`).join("\n")}`

it("reads 5,000 people", async () => {
  expect((await read(many(5000))).rows.filter(({ problem }) => !problem)).toHaveLength(5000)
})

it.each([
  ["nothing", "", 422, /No email addresses/],
  ["Windows-1252", Buffer.from("Zoë,zoe@example.com", "latin1"), 422, /UTF-8/],
  ["UTF-16", Buffer.from("ada@example.com", "utf16le"), 422, /UTF-8/],
  ["an open quote", 'Name,Email\nBo,bo@example.com\n"Ada,ada@example.com', 422, /quotation mark/],
  ["two columns of numbers", "Ada Okafor,ada@example.com,1001,37", 422, /Columns 3 and 4/],
  ["an old workbook", Buffer.from("d0cf11e0a1b11ae1", "hex"), 422, /\.xls file/],
  ["a cut-off workbook", workbook({ Team: CELLS }).subarray(0, 300), 422, /could not be read/],
  ["5,001 people", many(5001), 413, /at most 5,000/],
  ["a workbook that unpacks to 31 MB", workbook({ Team: " ".repeat(31 << 20) }), 413, /too large/],
  [
    "a workbook with a cell in its far corner",
    workbook({ Team: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
    413,
    /too large/,
  ],
])("refuses %s, and says why", async (_, list, status, cause) => {
  await expect(read(list)).rejects.toMatchObject({ status, message: expect.stringMatching(cause) })
})

it("answers any text with rows or a refusal", async () => {
  const piece = fc.constantFrom(...',;\t"\n |<>', "a@example.com", "Email", "Name", "Waiter", "1")
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 25, size: "max" }), async (pieces) => {
      const outcome = await read(pieces.join("")).catch((error) => error)
      expect(outcome instanceof Refusal || outcome.rows.length > 0).toBe(true)
    }),
    { seed: 3, numRuns: 500 },
  )
})
