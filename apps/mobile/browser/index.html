<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <title>Breakfast Bar Finder</title>
    <link rel="icon" href="/app/favicon.png" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <link rel="manifest" href="/app/manifest.json" />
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
    </style>
  </head>
  <body>
    <noscript>Breakfast Bar Finder needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
