<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bongsu preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #d5d9e1;
      }
      #root {
        display: flex;
        height: 100%;
      }
      * {
        word-break: keep-all;
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root">Bundling the app. The first load can take a minute.</div>
    <script src="/config.js"></script>
    <script src="/dev/web/index.bundle?platform=web"></script>
  </body>
</html>
