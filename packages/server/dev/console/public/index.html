<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Wardline dev console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="console.css" />
    <link rel="stylesheet" href="panel.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <header>
      <div>
        <h1>Dev console</h1>
        <p id="clock" class="secondary">Connecting…</p>
      </div>
      <div
        id="clock-buttons"
        class="row"
        role="group"
        aria-label="Advance the clock"
      >
        <button data-seconds="30">+30 s</button>
        <button data-seconds="600">+10 min</button>
        <button data-seconds="3600">+1 h</button>
      </div>
    </header>

    <p id="connection-error" class="banner" role="alert" hidden>
      The dev server is not answering. Check the terminal that runs
      <code>npm run dev</code>.
    </p>

    <main>
      <div class="column">
        <section id="sign-in" class="card" aria-label="Sign in">
          <div>
            <h2>Sign in as</h2>
            <ul id="accounts"></ul>
            <p class="secondary">
              Any other email makes a new account. For a second phone, open this
              page in a private window.
            </p>
          </div>
          <div class="code-box" aria-live="polite">
            <h2>Newest code</h2>
            <button id="sign-in-code" class="copy" disabled>······</button>
            <p id="sign-in-recipient" class="secondary"></p>
          </div>
          <p id="unpaired-panel" class="secondary" hidden>
            To try Add panel, use the SIM number
            <button id="unpaired-sim-number" class="copy"></button> and the
            password <button id="unpaired-password" class="copy"></button>
          </p>
        </section>

        <section aria-label="Simulated panels">
          <nav class="row" aria-label="Panels">
            <span id="panel-tabs"></span>
            <button id="new-panel" class="tab">New panel</button>
          </nav>
          <p id="no-panels" class="card secondary" hidden>
            No simulated panels yet. Choose New panel, then add it in the app.
          </p>

          <div id="panel" class="card" hidden>
            <dl class="credentials">
              <div>
                <dt>SIM number</dt>
                <dd><button id="sim-number" class="copy"></button></dd>
              </div>
              <div>
                <dt>Panel password</dt>
                <dd><button id="password" class="copy"></button></dd>
              </div>
              <div>
                <dt>Master code</dt>
                <dd><button id="master-code" class="copy"></button></dd>
              </div>
            </dl>
            <p id="hint" class="hint" aria-live="polite"></p>

            <div class="device">
              <div id="display" class="display">
                <strong id="display-state"></strong>
                <span id="display-detail"></span>
                <span id="display-entry"></span>
              </div>
              <div id="keypad" class="keypad" role="group" aria-label="Keypad">
                <button data-digit="1">1</button>
                <button data-digit="2">2</button>
                <button data-digit="3">3</button>
                <button data-digit="4">4</button>
                <button data-digit="5">5</button>
                <button data-digit="6">6</button>
                <button data-digit="7">7</button>
                <button data-digit="8">8</button>
                <button data-digit="9">9</button>
                <button data-action="arm">Arm</button>
                <button data-digit="0">0</button>
                <button data-action="disarm">Disarm</button>
              </div>
            </div>

            <div class="controls">
              <div>
                <h2>Trip a sensor</h2>
                <div id="zones" class="grid"></div>
                <div class="grid">
                  <button data-input="tamper">Tamper switch</button>
                  <button data-input="rfid">Use RFID tag</button>
                </div>
              </div>
              <fieldset id="power-source">
                <legend>Power</legend>
                <div class="segments">
                  <label
                    ><input
                      type="radio"
                      name="powerSource"
                      value="mains"
                    />Mains</label
                  >
                  <label
                    ><input
                      type="radio"
                      name="powerSource"
                      value="backup"
                    />Power cut</label
                  >
                </div>
              </fieldset>
              <fieldset id="relay-mode">
                <legend>Relay</legend>
                <div class="segments">
                  <label
                    ><input
                      type="radio"
                      name="relayMode"
                      value="ack"
                    />Delivers</label
                  >
                  <label
                    ><input
                      type="radio"
                      name="relayMode"
                      value="silent"
                    />Silent</label
                  >
                  <label
                    ><input
                      type="radio"
                      name="relayMode"
                      value="refuse"
                    />Refuses</label
                  >
                </div>
              </fieldset>
            </div>

            <details>
              <summary>Call or text the panel</summary>
              <form id="phone-form">
                <label class="field">
                  From
                  <input
                    name="from"
                    type="tel"
                    list="stored-numbers"
                    placeholder="A stored number"
                    required
                  />
                </label>
                <label class="field">
                  Text
                  <input name="text" autocomplete="off" />
                </label>
                <datalist id="stored-numbers"></datalist>
                <div class="row">
                  <button value="text">Send text</button>
                  <button value="arm">Call to arm</button>
                  <button value="disarm">Call to disarm</button>
                </div>
              </form>
            </details>

            <details>
              <summary>Pairing mode, SIM card and installer menu</summary>
              <p class="secondary">These enter the master code for you.</p>
              <div class="row">
                <button data-input="pairing-mode">Start pairing mode</button>
                <button id="replace-sim-card">Replace SIM card</button>
                <button data-input="factory-reset" class="destructive">
                  Erase pairing and settings
                </button>
              </div>
              <form id="password-form">
                <label class="field">
                  New panel password
                  <input
                    name="password"
                    inputmode="numeric"
                    pattern="\d{4,6}"
                    placeholder="4 to 6 digits"
                    autocomplete="off"
                    required
                  />
                </label>
                <button>Change password</button>
              </form>
              <label class="row"
                ><input id="upgrade-failure" type="checkbox" />Make firmware
                upgrades fail</label
              >
            </details>
          </div>
        </section>
      </div>

      <div class="column">
        <section class="card">
          <h2>Inbox</h2>
          <ul
            id="emails"
            class="log"
            tabindex="0"
            aria-label="Emails"
            data-empty="No emails yet. Sign-in codes, invites and alarm emails arrive here."
          ></ul>
        </section>
        <section class="card">
          <h2>Texts of this panel</h2>
          <ul
            id="texts"
            class="log"
            tabindex="0"
            aria-label="Texts"
            data-empty="No texts since the dev server started."
          ></ul>
        </section>
      </div>
    </main>

    <p id="toast" role="status"></p>
  </body>
</html>
