<!doctype html>
<meta charset="utf-8" />
<link rel="icon" href="data:," />
<title>Stored data</title>
<p>
  The app's stored data is at <code>appStorage</code> in the console, with the
  app closed.
</p>
<script type="module" src="./storage.ts"></script>
