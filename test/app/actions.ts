import { fireEvent, screen, waitFor } from "@testing-library/react-native"

type Name = string | RegExp

/** Presses a control once it is on screen and enabled. Under an open sheet, the sheet's wins. */
export async function press(name: Name, role = "button") {
  const control = await waitFor(() => screen.getAllByRole(role, { name, disabled: false }).at(-1)!)
  fireEvent.press(control)
}

export async function type(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

export function openTab(title: string) {
  return press(new RegExp(`^${title}`), "tab")
}

export function see(text: Name) {
  return screen.findByText(text)
}

export function gone(text: Name) {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull())
}
