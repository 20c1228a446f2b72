<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Crayday</title>
    <style>
      body {
        margin: 0;
        background: #fcf9f4;
        color: #4a382f;
        font: 17px/1.55 system-ui, sans-serif;
      }
      header {
        border-radius: 0 0 30px 30px;
        background: #f3d3d5;
      }
      header div,
      main,
      footer {
        max-width: 38rem;
        margin: 0 auto;
        padding: 24px 20px;
      }
      h1 {
        margin: 0;
        font-size: 1.6rem;
      }
      h2 {
        margin: 1.8em 0 0.4em;
        font-size: 1.18rem;
      }
      header p {
        margin: 4px 0 0;
      }
      ul {
        padding-left: 1.2em;
      }
      li + li {
        margin-top: 0.5em;
      }
      a {
        color: #a8404f;
      }
      footer {
        border-top: 1px solid #dccfc3;
      }
    </style>
  </head>
  <body>
    <header>
      <div>
        <h1>{% block heading %}{% endblock %}</h1>
        <p>Crayday · January 2027</p>
      </div>
    </header>
    <main>
      {% block content %}{% endblock %}
      <h2>Contact</h2>
      <p>Write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
    </main>
    <footer>
      <a href="{% url 'terms' %}">Terms of use</a> ·
      <a href="{% url 'privacy' %}">Privacy policy</a>
    </footer>
  </body>
</html>
