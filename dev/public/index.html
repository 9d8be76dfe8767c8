<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Facelet</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        color-scheme: dark;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        background: #000;
      }
      #root {
        display: flex;
        width: 100%;
        height: 100%;
        overflow: hidden;
      }
      /* A desktop window shows the app in a phone-sized column. */
      @media (min-width: 500px) {
        body {
          background: #15131c;
        }
        #root {
          width: 390px;
          max-height: 844px;
          border-radius: 24px;
          box-shadow: 0 0 0 1px #34343f;
        }
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
