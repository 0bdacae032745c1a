<!doctype html>
<html lang="en-NG">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Coram</title>
    <link rel="icon" href="data:," />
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
      textarea {
        field-sizing: content;
      }
      * {
        scrollbar-width: none;
      }

      /* Gives a phone's insets to the element that measures env(safe-area-inset-*). */
      body > [style*='safe-area-inset-top'] {
        padding: 47px 0 34px !important;
      }

      /* A status bar clock and a home indicator show what the insets keep clear. */
      body::before,
      body::after {
        position: fixed;
        z-index: 10000;
        pointer-events: none;
        mix-blend-mode: difference;
      }
      body::before {
        content: '9:41' / '';
        top: 15px;
        left: 32px;
        color: white;
        font: 600 15px sans-serif;
      }
      body::after {
        content: '';
        bottom: 8px;
        left: calc(50% - 67px);
        width: 134px;
        height: 5px;
        border-radius: 3px;
        background: white;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
