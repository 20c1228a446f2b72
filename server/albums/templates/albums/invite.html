<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#F3D3D5" />
    <meta property="og:site_name" content="Crayday" />
    <meta property="og:title" content="You're invited to an album" />
    <meta property="og:description" content="Open this invite in Crayday to join." />
    <link rel="icon" href="data:," />
    <title>You're invited · Crayday</title>
    <style>
      * {
        box-sizing: border-box;
        margin: 0;
      }
      body {
        background: #fcf9f4;
        color: #4a382f;
        font:
          1rem/1.5 Inter,
          system-ui,
          sans-serif;
        text-align: center;
      }
      header {
        padding: 24px 20px 0;
        border-radius: 0 0 30px 30px;
        background: #f3d3d5;
      }
      .wordmark {
        height: 40px;
      }
      .art {
        display: block;
        width: min(260px, 72vw);
        margin: -12px auto 0;
        transform: translateY(16px);
      }
      main {
        display: grid;
        gap: 16px;
        max-width: 430px;
        margin: 0 auto;
        padding: 32px 20px;
      }
      h1 {
        font-size: 1.6875rem;
        line-height: 1.2;
        letter-spacing: -0.02em;
      }
      h2 {
        font-size: 1.0625rem;
      }
      section {
        display: grid;
        gap: 12px;
        margin-top: 8px;
        padding: 20px;
        border-radius: 24px;
        background: #fffefe;
        box-shadow: 0 2px 12px rgb(74 56 47 / 7%);
      }
      .hint {
        color: #7d6355;
        font-size: 0.9375rem;
        text-wrap: balance;
      }
      .code {
        padding: 12px;
        border: 2px dashed #dccfc3;
        border-radius: 16px;
        font-size: 1.5rem;
        font-weight: 700;
        letter-spacing: 0.12em;
        -webkit-user-select: all;
        user-select: all;
      }
      .button {
        flex: 1 1 110px;
        padding: 14px 12px;
        border-radius: 18px;
        background: #f8e7e8;
        color: #a8404f;
        font-weight: 600;
        text-decoration: none;
      }
      .button.primary {
        background: #b9505f;
        color: #fff;
        font-size: 1.0625rem;
      }
      .stores {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
      }
    </style>
  </head>
  <body>
    <header>
      {% include "albums/wordmark.svg" %}
      {% include "albums/invite_art.svg" %}
    </header>
    <main>
      {% if code %}
      <h1>You're invited<br />to an album</h1>
      <p class="hint">An invite lets one person in and works for {{ lifetime_days }} days.</p>
      <a class="button primary" href="{{ app_scheme }}://invite/{{ code }}">Open in Crayday</a>
      <section>
        <h2>New to Crayday?</h2>
        <p class="hint">Get the app, open Albums, tap “Enter a code” and type:</p>
        <p class="code">{{ code|slice:":4" }} {{ code|slice:"4:" }}</p>
        {% if app_store_url or play_store_url %}
        <div class="stores">
          {% if app_store_url %}<a class="button" href="{{ app_store_url }}">App Store</a>{% endif %}
          {% if play_store_url %}<a class="button" href="{{ play_store_url }}">Google Play</a>{% endif %}
        </div>
        {% endif %}
      </section>
      {% else %}
      <h1>This link is incomplete</h1>
      <p class="hint">
        An invite link ends in {{ code_length }} letters and numbers. Ask the person who invited you
        to send it again.
      </p>
      {% endif %}
    </main>
  </body>
</html>
