<!doctype html>
<html lang="en-NG">
  <head>
    <meta charset="utf-8" />
    <title>Coram preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #0b3b3a;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 10px solid #0e1420;
        border-radius: 48px;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Coram" allow="clipboard-write"></iframe>
  </body>
</html>
