<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tornleaf</title>
    <link rel="icon" href="/favicon.png" />
    <style>
      :root {
        color-scheme: light dark;
        /* NativeWind reads this before its own stylesheet has loaded. */
        --css-interop-darkMode: media;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #notice {
        margin: auto;
        padding: 24px;
        font: 16px/1.5 system-ui;
        text-align: center;
      }
      #system-settings {
        width: 280px;
        padding: 20px;
        border-radius: 12px;
        font: 16px/1.5 system-ui;
      }
      #system-settings :is(h2, legend, button) {
        font-weight: 600;
      }
      #system-settings fieldset {
        margin-top: 12px;
      }
      #system-settings :is(label, button) {
        display: block;
        width: 100%;
        padding: 10px 0;
      }

      /* A phone keeps a covered screen laid out. Without its size, a list would lose its place and draw every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"><p id="notice" role="status"></p></div>
    <template>
      <dialog id="system-settings" aria-labelledby="system-settings-title">
        <form method="dialog">
          <h2 id="system-settings-title">System settings</h2>
          <p>A phone opens its own settings here.</p>
          <fieldset>
            <legend>Photos</legend>
            <label
              ><input type="radio" name="photos" value="granted" /> All
              photos</label
            >
            <label
              ><input type="radio" name="photos" value="limited" /> Selected
              photos</label
            >
            <label
              ><input type="radio" name="photos" value="denied" /> No
              photos</label
            >
          </fieldset>
          <fieldset>
            <legend>Camera</legend>
            <label
              ><input type="radio" name="camera" value="granted" /> Camera
              on</label
            >
            <label
              ><input type="radio" name="camera" value="denied" /> Camera
              off</label
            >
          </fieldset>
          <button>Back to Tornleaf</button>
        </form>
      </dialog>
    </template>
  </body>
</html>
