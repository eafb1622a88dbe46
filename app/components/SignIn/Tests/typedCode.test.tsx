import { digitsAfterEdit } from "../typedCode"

test.each([
  ["a digit", "00", "004", "004"],
  ["a backspace", "004", "00", "00"],
  ["a letter", "00", "00a", "00"],
  ["a padded paste", "", " 004-217\n", "004217"],
  ["Persian digits", "", "۰۰۴۲۱۷", "004217"],
  ["the rest of a code", "004", "004217", "004217"],
  ["a paste after other digits", "99", "99004 217", "004217"],
  ["a paste before other digits", "99", "00421799", "004217"],
  ["a paste after a whole code", "999999", "999999004217", "004217"],
  ["the whole email", "", "004217\n\nEnter this code. It expires in 10 minutes.", "004217"],
  ["a phone number", "", "07700 900123", null],
  ["a seventh digit", "004217", "0042178", null],
])("reads %s", (_, before, typed, digits) => {
  expect(digitsAfterEdit(before, typed)).toBe(digits)
})
