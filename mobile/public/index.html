<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="stylesheet" href="/website.css" />
  </head>
  <body>
    <noscript>Freistunde braucht JavaScript. Freistunde needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
