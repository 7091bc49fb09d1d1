<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Soegana</title>
    <link rel="stylesheet" href="/theme.css" vite-ignore />
    <link rel="stylesheet" href="./style.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <header class="title-bar">
      <img src="/icons/96.png" width="32" height="32" alt="" vite-ignore />
      <h1>Soegana</h1>
    </header>

    <main hidden>
      <label class="row" id="site-row">
        <span class="row-label">
          <span id="site-label">Furigana on this site</span>
          <span class="row-detail" id="site-name"></span>
        </span>
        <input
          id="site-switch"
          type="checkbox"
          role="switch"
          aria-labelledby="site-label"
          aria-describedby="site-name"
        />
      </label>

      <div class="status" id="status">
        <div role="status">
          <p class="status-title" id="status-title"></p>
          <p class="status-detail" id="status-detail"></p>
        </div>
        <button id="retry-button" type="button">Try again</button>
      </div>

      <section aria-labelledby="settings-title">
        <h2 id="settings-title">All sites</h2>
        <div id="editable-settings">
          <label class="row">
            <span class="row-label">Furigana</span>
            <input id="furigana-switch" type="checkbox" role="switch" />
          </label>
          <div class="row">
            <label class="row-label" for="grade-select">Show furigana on</label>
            <span class="select"><select id="grade-select"></select></span>
          </div>
        </div>
        <dl id="app-settings">
          <div class="row">
            <dt class="row-label">Furigana</dt>
            <dd id="furigana-value"></dd>
          </div>
          <div class="row">
            <dt class="row-label">Show furigana on</dt>
            <dd id="grade-value"></dd>
          </div>
        </dl>
        <p class="preview" id="preview" lang="ja"></p>
        <p class="note" id="app-settings-note">Change these in the Soegana app.</p>
      </section>
    </main>

    <footer>
      <span>Pages never leave this device.</span>
      <a href="/LICENSES.txt" target="_blank">Licenses</a>
    </footer>
  </body>
</html>
