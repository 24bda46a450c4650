<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fake gateway · Bongsu development</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/static/style.css" />
    <script type="module" src="/static/gateway.js"></script>
  </head>
  <body>
    <header>
      <div>
        <h1>Fake gateway</h1>
        <p>
          Simulated receivers that report through the gateway API. Choose Fire in a zone, and watch the app.
        </p>
      </div>
    </header>
    <main>
      <p id="connection-error" class="card error" data-state="fault" role="alert" hidden>
        The fake gateway isn't answering. Is npm run dev still running?
      </p>
      <nav id="sites" aria-label="Sites"></nav>
      <div class="site-layout">
        <div id="settings" class="column">
          <img id="panel" alt="The receiver's panel" />
          <section class="card column">
            <div>
              <h3>Uplink</h3>
              <p class="secondary">
                Offline, the gateway queues its events. The server notices 120 s after the last heartbeat.
              </p>
            </div>
            <div class="segments" role="group" aria-label="Uplink">
              <button name="isOnline" value="true">Online</button>
              <button name="isOnline" value="false" data-state="offline">Offline</button>
            </div>
          </section>
          <section class="card column">
            <div>
              <h3>Resets</h3>
              <p class="secondary">An ignored reset is never answered, so it times out after 30 s.</p>
            </div>
            <div class="segments" role="group" aria-label="Resets">
              <button name="resetBehavior" value="succeed">Succeed</button>
              <button name="resetBehavior" value="fail" data-state="fault">Fail</button>
              <button name="resetBehavior" value="ignore" data-state="offline">Ignore</button>
            </div>
          </section>
          <section class="card column">
            <div>
              <h3>Camera stream</h3>
              <p id="camera-hint" class="secondary"></p>
            </div>
            <div class="segments" role="group" aria-label="Camera stream">
              <button name="isStreaming" value="true">Streaming</button>
              <button name="isStreaming" value="false" data-state="offline">Stopped</button>
            </div>
          </section>
        </div>
        <section id="zones" class="card" aria-label="Zones"></section>
      </div>
    </main>
    <template id="site-template">
      <button class="card row"><strong></strong><span class="badge"></span></button>
    </template>
    <template id="zone-template">
      <div class="zone row" role="group">
        <p><span class="zone-number secondary"></span><span class="zone-location"></span></p>
        <div class="segments">
          <button data-state="normal">Normal</button>
          <button data-state="alarm">Fire</button>
          <button data-state="fault">Fault</button>
          <button data-state="disabled">Disabled</button>
        </div>
      </div>
    </template>
  </body>
</html>
