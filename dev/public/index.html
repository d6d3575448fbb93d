<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mouillette</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #d8d2c6;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
      }
      /* Phones draw no focus ring, and their multiline inputs grow with the text. */
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      * {
        scrollbar-width: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #000;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
