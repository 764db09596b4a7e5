<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Raintree</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        background: #d8d2c6;
        font-family: system-ui, sans-serif;
      }
      /* The transform keeps fixed-position sheets inside the phone-width column. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      #root input {
        outline: none;
      }
      .system-banner {
        position: fixed;
        top: calc(env(safe-area-inset-top) + 8px);
        left: 8px;
        width: calc(100% - 16px);
        z-index: 1;
        display: grid;
        gap: 2px;
        padding: 14px 18px;
        border: 0;
        border-radius: 20px;
        background: #26282e;
        color: #fff;
        font:
          15px system-ui,
          sans-serif;
        text-align: left;
        cursor: pointer;
      }
      .device-panel {
        position: fixed;
        top: 16px;
        left: calc(50% + 231px);
        display: grid;
        gap: 10px;
        padding: 16px;
        border-radius: 16px;
        background: #fff;
        color: #0c2547;
        font-size: 14px;
      }
      @media (max-width: 900px) {
        .device-panel {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
