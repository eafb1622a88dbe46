import { createBrowserRouter } from "react-router"

import { ConsoleRoot } from "../layout/ConsoleRoot"
import { PAGES } from "./pages"

/** `ConsoleRoot` draws the addresses that name no page: a new organisation, or a redirect home. */
export const router = createBrowserRouter(
  [
    {
      path: "/",
      Component: ConsoleRoot,
      children: [
        ...PAGES.map(({ path, component }) => ({ path, Component: component })),
        { path: "*", element: null },
      ],
    },
  ],
  { basename: "/console" },
)
