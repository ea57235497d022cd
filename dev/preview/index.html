<!doctype html>
<html lang="vi">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Phin</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="app"></main>
    <aside id="panel"></aside>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
