import { fireEvent, screen, waitFor } from "@testing-library/react-native"

type Name = string | RegExp

/** Says what is on screen, in place of the whole tree of views. */
function onTimeout(error: Error) {
  const texts = screen.queryAllByText(/./).map((node) => node.children.join(""))
  error.message = `${error.message.split("\n")[0]}\nOn screen: ${texts.join(" | ")}`
  return error
}

/** Presses a control once it is on screen, enabled and still. Under an open sheet, the sheet's wins. */
export async function press(name: Name, role = "button") {
  const control = await waitFor(
    () => {
      const found = screen.getAllByRole(role, { name, disabled: false }).at(-1)!
      for (let view = found; view; view = view.parent!) {
        if (view.props.pointerEvents === "none") throw new Error(`${name} has just moved`)
      }
      return found
    },
    { onTimeout },
  )
  fireEvent.press(control)
}

export async function type(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label, {}, { onTimeout }), text)
}

export function openTab(title: string) {
  return press(new RegExp(`^${title}`), "tab")
}

export function see(text: Name) {
  return screen.findByText(text, {}, { onTimeout })
}

/** It compares a count, since each failed poll would otherwise print a whole React element. */
export function gone(text: Name) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0), { onTimeout })
}
