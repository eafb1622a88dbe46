import { renderPart } from "@test/app/renderApp"
import { screen } from "@testing-library/react-native"

import { Copy } from "@/components/Common/Copy"
import { Heading } from "@/components/Common/Heading"
import { Initials } from "@/components/Common/Initials"
import { FONT_FILES } from "@/config/fonts"

test("a phone draws text in the loaded fonts, at sizes that it can scale", () => {
  renderPart(
    <>
      <Heading size="large">Title</Heading>
      <Copy>Plain</Copy>
      <Copy bold size="large" tone="danger">
        Strong
      </Copy>
    </>,
  )
  const [regular, semiBold, bold] = Object.keys(FONT_FILES)
  expect(screen.getByText("Title")).toHaveStyle({ fontFamily: bold, fontSize: 20, lineHeight: 26 })
  expect(screen.getByText("Plain")).toHaveStyle({ fontFamily: regular, fontSize: 14 })
  expect(screen.getByText("Strong")).toHaveStyle({
    fontFamily: semiBold,
    fontSize: 16,
    color: "#8D5757",
  })
})

test.each([
  ["ada okafor", "AO"],
  ["Cher", "C"],
  ["E\u0301mile van der Berg", "ÉB"],
  ["𠮷田 太郎", "𠮷太"],
  ["🎉 (Bo) Lund", "BL"],
  ["", "?"],
])("the initials of %j are %s", (name, initials) => {
  renderPart(<Initials name={name} />)
  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeTruthy()
})
