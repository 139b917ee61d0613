<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ambitus preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/app.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <div id="root">
      <p class="status-message" id="status">Loading Ambitus. The first build takes a minute.</p>
    </div>
    <script defer src="/canvaskit.js"></script>
    <script
      defer
      src="/preview.js"
      onerror="
        document.getElementById('status').textContent =
          'The build failed. The terminal names the cause.'
      "
    ></script>
  </body>
</html>
