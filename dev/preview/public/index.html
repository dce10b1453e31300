<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Rotorvia preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="fonts.css" />
    <link rel="stylesheet" href="index.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/pageEntry.bundle?platform=web&dev=true"></script>
  </body>
</html>
