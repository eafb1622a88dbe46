<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#26567b" />
    <title>Shift Timesheet</title>
    <link rel="icon" href="/favicon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      /* Shows until the script has arrived, which takes a while on a weak signal. */
      #opening {
        margin: auto;
        color: #26567b;
        font: 16px sans-serif;
      }
      .lucide {
        flex: none;
        position: relative;
      }
      /* A control is a real button, which starts as plain as any other box. */
      :where(button.is_View) {
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
        color: inherit;
        text-align: inherit;
      }
      :where(.is_View[role][tabindex="0"]) {
        cursor: pointer;
        touch-action: manipulation;
      }
      .is_View[aria-disabled="true"] {
        pointer-events: none;
      }
      :focus-visible {
        outline: 2px solid #26567b;
        outline-offset: 1px;
      }
      /* A field that takes the focus brings its label and its error into view. */
      input,
      textarea {
        scroll-margin: 40px 0 88px;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline-offset: -2px;
      }
      header :focus-visible,
      nav :focus-visible {
        outline-color: #9dd4ef;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Shift Timesheet needs JavaScript.</noscript>
    <div id="root"><p id="opening">Opening Shift Timesheet…</p></div>
  </body>
</html>
