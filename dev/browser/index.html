<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./controls/controls.css" />
    <title>Muhasabah Diary</title>
  </head>
  <body>
    <iframe title="Muhasabah Diary" src="./app.html"></iframe>
    <aside aria-label="Dev controls"></aside>
    <script type="module" src="./controls/main.tsx"></script>
  </body>
</html>
