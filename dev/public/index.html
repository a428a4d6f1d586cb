<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Wicklight</title>
    <link rel="icon" href="/favicon.png" />
    <style>
      html, body, #root { height: 100%; }
      body { margin: 0; overflow: hidden; background: light-dark(#f6f0e4, #1a1410); }
      #root { display: flex; }
      /* A phone's multiline field grows with its text. */
      textarea { field-sizing: content; }
    </style>
    <script>
      // In place of the splash screen: the page has the stored theme before the bundle loads.
      const storedTheme = localStorage.getItem('wicklight/v1/device/theme');
      const colorSchemes = { '"day"': 'light', '"dark"': 'dark' };
      document.documentElement.style.colorScheme = colorSchemes[storedTheme] ?? 'light dark';
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
