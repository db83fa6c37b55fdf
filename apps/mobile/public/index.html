<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Daybranch</title>
    <meta
      name="description"
      content="Tasks, calendar and time diary in one organizer that works offline."
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#fbfcfa" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#101412" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <script src="/color-scheme.js"></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background-color: light-dark(#fbfcfa, #101412);
      }
      #root {
        display: flex;
      }
      /* Without specificity, so that a component's own outline applies. */
      :where(:focus-visible) {
        outline: 2px solid light-dark(#245c43, #7cc9a0);
        outline-offset: -2px;
      }
      /* A task row shows the focus of its main button, and stops clear of the floating button. */
      [data-row-button]:focus-visible {
        outline: none;
      }
      [data-task-id] {
        scroll-margin-block: 88px;
      }
      [data-task-id]:has([data-row-button]:focus-visible)::after {
        content: "";
        position: absolute;
        inset: 0;
        border: 2px solid light-dark(#245c43, #7cc9a0);
        border-radius: 10px;
        pointer-events: none;
      }
      :where(div) {
        scrollbar-width: thin;
        scrollbar-color: #7f8a8280 transparent;
      }
    </style>
  </head>
  <body>
    <noscript>Daybranch needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
