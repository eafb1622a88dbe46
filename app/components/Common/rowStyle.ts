export { ROW_LAYOUT as ROW } from "./Tappable"
