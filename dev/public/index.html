<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="data:," />
    <title>Range Card</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #0a0a0a;
        scrollbar-width: none;
      }
      #root {
        display: flex;
      }
      /* The app draws its own focus border on text fields. */
      input:focus {
        outline: none;
      }
      ::selection {
        background: #4a3506;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
