import { COLOURS, FONTS, RADIUS, SPACE, TOUCH_TARGET } from "@/tamagui.config"

const LINE = `1px solid ${COLOURS.divider}`

const FRAME = `
.layout { display: flex; flex: 1; width: 100%; min-height: 0; color: ${COLOURS.ink};
  font: 0.875rem/1.25rem ${FONTS.body}; }
.menu { display: flex; flex: none; flex-direction: column; gap: ${SPACE.lg}px; width: 15rem;
  box-sizing: border-box; padding: ${SPACE.md}px; overflow-y: auto; background: ${COLOURS.bar}; }
.menu ul { display: flex; flex-direction: column; gap: ${SPACE.xs}px; margin: 0; padding: 0;
  list-style: none; }
.menu ul:last-child { margin-top: auto; }
.menu-item { display: flex; align-items: center; gap: ${SPACE.md}px; width: 100%;
  box-sizing: border-box; min-height: ${TOUCH_TARGET}px; padding: 0 ${SPACE.md}px; border: 0;
  border-radius: ${RADIUS.md}px; background: none; color: ${COLOURS.onBar}; cursor: pointer;
  font: inherit; font-family: ${FONTS.strong}; text-align: left; text-decoration: none; }
.menu-item:hover, .menu-item[aria-current] { background: ${COLOURS.barPressed}; }
.menu-item[aria-current] { color: ${COLOURS.onBarActive}; }
.brand { color: ${COLOURS.onBar}; font: 1rem/1.375rem ${FONTS.heading}; }
.join-code { color: ${COLOURS.bar}; font: 1.625rem/2rem ${FONTS.heading}; letter-spacing: 3px; }
.skip { position: absolute; z-index: 2; padding: ${SPACE.md}px; background: ${COLOURS.page};
  color: ${COLOURS.link}; transform: translateY(-100%); }
.skip:focus { transform: none; }
.main { display: flex; flex: 1; flex-direction: column; min-width: 0; overflow-y: auto;
  outline: none; }
.main > * { flex: none; }
.title-bar { display: flex; flex-wrap: wrap; align-items: center; gap: ${SPACE.xs}px;
  min-height: ${TOUCH_TARGET}px; padding: ${SPACE.md}px ${SPACE.xl}px ${SPACE.md}px ${SPACE.sm}px;
  border-bottom: ${LINE}; }
.content { display: flex; flex-direction: column; gap: ${SPACE.lg}px; max-width: 90rem;
  padding: ${SPACE.xl}px; }
.content > * { flex: none; }
.unseen { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%);
  white-space: nowrap; }
.menu-toggle { display: none; }
/* Without room for the menu at the side, it goes on top and the page has the whole width. */
@media (max-width: 75rem) {
  .layout { display: block; overflow-y: auto; }
  .menu { width: auto; flex-flow: row wrap; align-items: center; gap: ${SPACE.xs}px ${SPACE.lg}px;
    padding: ${SPACE.sm}px ${SPACE.md}px; }
  .menu > :first-child { flex: 1; }
  .menu > .control { width: auto; max-width: 100%; }
  .menu ul { flex-flow: row wrap; }
  .menu .pages { order: 1; flex-basis: 100%; }
  .menu ul:last-child { margin-top: 0; max-width: 100%; }
  .menu li { max-width: 100%; }
  .content { padding: ${SPACE.lg}px; }
}
@media (max-width: 50rem) {
  .menu-toggle { display: flex; width: auto; }
  .menu > .control, .menu ul { flex: 1 0 100%; flex-flow: column; }
  .menu .pages { order: 0; }
  .menu-toggle[aria-expanded="false"] ~ * { display: none; }
}`

const CONTROLS = `
.control { box-sizing: border-box; width: 100%; min-height: ${TOUCH_TARGET}px;
  padding: 0 ${SPACE.md}px; border: 1px solid ${COLOURS.fieldBorder};
  border-radius: ${RADIUS.sm}px; background: ${COLOURS.page}; color: ${COLOURS.ink};
  font: 1rem ${FONTS.body}; text-overflow: ellipsis; }
.control:disabled { background: ${COLOURS.sunken}; opacity: 1; }
.control[aria-invalid="true"] { border: 2px solid ${COLOURS.danger}; }`

const TABLES = `
.table-frame { position: relative; container-type: inline-size; overflow-x: auto; border: ${LINE};
  border-radius: ${RADIUS.md}px; }
.table-frame table { width: 100%; border-collapse: collapse; font: inherit; }
.table-frame th, .table-frame td { font-weight: normal; text-align: left; }
.table-frame thead th { padding: ${SPACE.md}px; background: ${COLOURS.sunken};
  font-family: ${FONTS.strong}; }
.rows tbody tr { border-top: ${LINE}; }
.rows tbody tr:hover { background: ${COLOURS.card}; }
.rows tbody :is(th, td) { height: ${TOUCH_TARGET}px; padding: ${SPACE.xs}px ${SPACE.md}px; }
.rows tbody .figure { white-space: nowrap; }
.rows tbody th { min-width: 9rem; font-family: ${FONTS.strong};
  overflow-wrap: anywhere; }
.table-frame .figure { font-variant-numeric: tabular-nums; text-align: right; }
.count-link { display: inline-flex; align-items: center; min-width: ${TOUCH_TARGET}px;
  min-height: ${TOUCH_TARGET}px; color: ${COLOURS.bar}; }
.figure .count-link { justify-content: flex-end; }
.aside { display: block; color: ${COLOURS.quiet}; font: 0.75rem/1rem ${FONTS.body}; }
.totals .count-link { margin: -${SPACE.sm}px 0; }
.summary { display: grid; gap: ${SPACE.md}px; }
.totals { display: flex; flex-wrap: wrap; gap: ${SPACE.md}px; margin: 0; }
.totals > div { flex: 1 1 6rem; padding: ${SPACE.md}px ${SPACE.lg}px;
  border-radius: ${RADIUS.md}px; background: ${COLOURS.payPanel}; }
.totals dd { margin: 0; color: ${COLOURS.bar}; font: 1.25rem/1.75rem ${FONTS.heading}; }`

const CALENDAR = `
.calendar { table-layout: fixed; }
.calendar td { height: 6rem; padding: ${SPACE.xs}px; border-top: ${LINE}; vertical-align: top; }
.calendar.week td { height: 28rem; }
.calendar td + td { border-left: ${LINE}; }
.calendar td:empty { background: ${COLOURS.card}; }
.day-number { padding: 2px ${SPACE.sm}px; border-radius: ${RADIUS.full}px;
  font-family: ${FONTS.strong}; }
.day-number[aria-current] { background: ${COLOURS.primary}; color: ${COLOURS.onBar}; }
.day-add { display: grid; place-items: center; width: ${TOUCH_TARGET}px; height: ${TOUCH_TARGET}px;
  margin: -${SPACE.xs}px -${SPACE.xs}px 0 0; border: 0; background: none; cursor: pointer; }
.day-add:hover { background: ${COLOURS.attention}; }
.shift-tile { display: flex; flex-direction: column; gap: 2px; width: 100%; margin-bottom: ${SPACE.xs}px;
  padding: ${SPACE.sm}px; border: 1px solid transparent; border-radius: ${RADIUS.sm}px;
  background: ${COLOURS.payPanel}; color: inherit; cursor: pointer;
  font: 0.75rem/1rem ${FONTS.body}; text-align: left; overflow-wrap: anywhere; }
.shift-tile:hover { border-color: ${COLOURS.primary}; }
.shift-tile:active { opacity: 0.6; }
.shift-tile.offered { background: ${COLOURS.waitingRow}; }
.shift-tile.draft, .shift-tile.cancelled { background: ${COLOURS.sunken}; }
.shift-tile b { font: 0.875rem/1.125rem ${FONTS.strong}; }`

/** In a narrow window a row becomes a card of labelled lines, and the calendar a list of days. */
const NARROW_TABLES = `
@container (max-width: 50rem) {
  .table-frame table, .table-frame tbody, .table-frame tr { display: block; }
  .table-frame thead { display: none; }
  .rows tbody tr { padding: ${SPACE.sm}px 0; }
  .rows tbody tr:first-child { border-top: 0; }
  .rows tbody :is(th, td) { display: flex; align-items: center; justify-content: space-between;
    gap: ${SPACE.lg}px; height: auto; padding-inline: ${SPACE.lg}px; overflow-wrap: anywhere; }
  .rows tbody td { text-align: right; }
  .rows tbody td::before { content: attr(data-title); flex: none; color: ${COLOURS.quiet}; }
  .rows tbody td:has(> :empty), .calendar td:empty { display: none; }
  .calendar td, .calendar.week td { display: block; height: auto; padding: ${SPACE.sm}px; }
  .calendar td + td { border-left: 0; }
  .calendar td[data-weekday]::before { content: attr(data-weekday); float: left;
    padding-right: ${SPACE.xs}px; font-family: ${FONTS.strong}; line-height: 2.5rem; }
}`

/** For the HTML that React Native has no part for: the menu, tables, and the browser's pickers. */
export const STYLESHEET = [FRAME, CONTROLS, TABLES, CALENDAR, NARROW_TABLES].join("\n")
