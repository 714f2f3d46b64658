<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Dusklatch</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="./styles/frame.css" />
        <link rel="stylesheet" href="./styles/controls.css" />
        <link rel="stylesheet" href="./styles/panel.css" />
        <link rel="stylesheet" href="./styles/dialogs.css" />
        <link rel="stylesheet" href="./styles/screens.css" />
    </head>
    <body>
        <main id="app"></main>
        <div id="preview"></div>
        <script type="module" src="./main.tsx"></script>
    </body>
</html>
