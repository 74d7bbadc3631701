<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Tactus</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./index.css" />
  </head>
  <body>
    <div id="root">
      <main id="loading">
        <h1>Tactus</h1>
        <p id="progress" role="status">Starting</p>
      </main>
    </div>
    <script type="module" src="./index.tsx"></script>
  </body>
</html>
