<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Wellmet</title>
    <link rel="icon" href="data:," />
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
      }
      /* Phones draw no focus outline, and grow a multiline field with its text. */
      :focus {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      /* A phone keeps a covered screen laid out. Without a layout, rows measure 0 and FlashList renders them all. */
      #root [style*='display: none']:is([aria-hidden='true'], [hidden]) {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
