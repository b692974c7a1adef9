<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./app.css" />
    <title>Muhasabah Diary</title>
  </head>
  <body>
    <main id="app"></main>
    <script type="module" src="./app.tsx"></script>
  </body>
</html>
