<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mail · Bongsu development</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/static/style.css" />
    <script type="module" src="/static/mail.js"></script>
  </head>
  <body style="--page-width: 760px">
    <header>
      <div>
        <h1>Mail</h1>
        <p>Everything that the server sends arrives here and goes no further.</p>
      </div>
    </header>
    <main>
      <p id="connection-error" class="card error" data-state="fault" role="alert" hidden>
        The mail sink isn't answering. Is npm run dev still running?
      </p>
      <div id="empty" class="card empty" hidden>
        <h2>No mail yet</h2>
        <p class="secondary">Ask for a sign-in code in the app, and it appears here.</p>
      </div>
      <div id="messages" class="column"></div>
    </main>
    <template id="message-template">
      <article class="card column message">
        <div class="row">
          <div>
            <h3></h3>
            <p class="secondary"></p>
          </div>
          <strong class="login-code"></strong>
        </div>
        <pre></pre>
      </article>
    </template>
  </body>
</html>
