<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Menkou 門口 · sample building</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <header>
      <img id="logo" alt="" width="44" height="44" />
      <div class="name">
        <h1>Menkou 門口</h1>
        <p>A sample building. Each screen is the real app.</p>
      </div>
      <ol class="steps">
        <li>On the panel, press <b>A</b>, <b>12F</b>, <b>12F-3</b></li>
        <li><b>Answer</b> on either phone</li>
        <li><b>Unlock</b>, and watch the lock</li>
      </ol>
      <label><input id="real-media" type="checkbox" /> Real camera and mic</label>
    </header>
    <main>
      <section class="device" data-login="panel"></section>
      <section class="device" data-login="resident"></section>
      <section class="device" data-login="housemate"></section>
      <aside>
        <div id="lock" class="card" role="status">
          <h2>Front door lock</h2>
          <strong id="lock-state"></strong>
          <p id="lock-count"></p>
        </div>
        <div class="card outbox">
          <h2>SMS and e-mail outbox</h2>
          <ul id="outbox" tabindex="0"></ul>
        </div>
      </aside>
      <section class="device tablet" data-login="guard"></section>
      <section class="device" data-login="admin"></section>
    </main>
    <template id="device">
      <div class="controls">
        <select aria-label="Sample login"></select>
        <a target="_blank">Window ↗</a>
      </div>
      <iframe allow="camera; microphone; autoplay; screen-wake-lock"></iframe>
    </template>
    <script type="module" src="./page.ts"></script>
  </body>
</html>
