<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Salsala preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./workbench/layout.css" />
    <link rel="stylesheet" href="./workbench/panel.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./workbench/main.js"></script>
  </body>
</html>
