<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }

      body {
        overflow: hidden;
        overscroll-behavior: none;
      }

      #root {
        display: flex;
      }

      /* A double tap must neither select a label nor zoom the page. */
      [role='button'],
      [role='radio'],
      [role='checkbox'] {
        -webkit-user-select: none;
        user-select: none;
        touch-action: manipulation;
      }

      /* The splash screen, until the app has drawn something. */
      #root:empty {
        background: url('/icon.svg') center / 96px no-repeat;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
