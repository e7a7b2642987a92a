<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Tallydrop</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Phones keep the layout of a covered screen. With display: none, FlashList measures every row as 0 px. */
      [aria-hidden='true']:has([data-testid='history-list']) {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
      :focus-visible {
        outline: 3px solid CanvasText;
        outline-offset: -3px;
        box-shadow:
          0 0 0 2px Canvas,
          0 0 0 4px CanvasText;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
