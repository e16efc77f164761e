<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Shelftrail</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        background: #fafafa;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A spinner until the app has loaded and drawn into the root. */
      #root:empty::after {
        animation: turn 1s linear infinite;
        border: 3px solid #e6e6e6;
        border-radius: 50%;
        border-top-color: #347ab8;
        content: "";
        height: 32px;
        margin: auto;
        width: 32px;
      }
      @keyframes turn {
        to {
          transform: rotate(1turn);
        }
      }
      * {
        scrollbar-width: thin;
      }
      :where(:focus-visible) {
        outline: 2px solid #1f3759;
      }
      /* So that the ring also shows in the dark photo viewer. */
      :where(button:focus-visible) {
        box-shadow: 0 0 0 3px #ffffff;
      }
      h1:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Shelftrail needs JavaScript. O Shelftrail precisa de JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
