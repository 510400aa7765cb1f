<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#0B0C12" />
    <meta
      name="description"
      content="Sunrise and sunset scores for photographers. No account, and no data collected."
    />
    <title>Sunrise Photography Forecast</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <link rel="preload" href="/fonts/inter-latin.woff2" as="font" type="font/woff2" crossorigin />
    <link rel="stylesheet" href="/fonts/inter.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #0b0c12;
        /* The app has its own pull to refresh. */
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #e9e3d8;
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to see the forecast.</noscript>
    <div id="root"></div>
  </body>
</html>
