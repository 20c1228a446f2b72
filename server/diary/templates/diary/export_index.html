<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>My Crayday diary</title>
    <style>
      body { margin: 0; background: #fcf9f4; color: #4a382f; font: 15px/1.4 system-ui, sans-serif; }
      header { padding: 36px 20px; border-radius: 0 0 30px 30px; background: #f3d3d5; text-align: center; }
      h1, h2, figcaption strong { font-family: Caveat, "Bradley Hand", "Segoe Print", ui-rounded, sans-serif; }
      h1 { margin: 0 0 4px; font-size: 34px; }
      h2 { margin: 36px 0 14px; font-size: 24px; }
      header p { margin: 0; }
      main { max-width: 1080px; margin: 0 auto; padding: 0 20px 48px; }
      .cards { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(190px, 40vw), 1fr)); gap: 16px; }
      figure { margin: 0; padding: 10px 10px 14px; border-radius: 10px; background: #fffefe; box-shadow: 0 2px 8px #4a382f22; text-align: center; overflow-wrap: anywhere; }
      img { display: block; width: 100%; aspect-ratio: 11 / 14; margin-bottom: 10px; border-radius: 5px; background: #f2eae2; object-fit: cover; }
      figcaption strong { display: block; font-size: 18px; }
      figcaption small { display: block; color: #7d6355; }
      a { color: #a8404f; }
    </style>
  </head>
  <body>
    <header>
      <h1>My Crayday diary</h1>
      <p>{{ entries|length }} entr{{ entries|pluralize:"y,ies" }}</p>
    </header>
    <main>
      {% regroup entries by date|date:"F Y" as months %}
      {% for month in months %}
      <h2>{{ month.grouper }}</h2>
      <div class="cards">
        {% for entry in month.list %}{% with image=entry.drawing|default:entry.photo %}
        <figure>
          {% if image %}<a href="{{ image }}"><img src="{{ image }}" loading="lazy" alt="{{ entry.drawing|yesno:'Drawing,Photo,Photo' }} from {{ entry.date|date:'F j, Y' }}" /></a>{% endif %}
          <figcaption>
            {% if entry.title %}<strong dir="auto">{{ entry.title }}</strong><small>{{ entry.date|date:"F j, Y" }}</small>
            {% else %}<strong>{{ entry.date|date:"F j, Y" }}</strong>{% endif %}
            <small>
              {% if not entry.drawing %}Not drawn{% elif entry.photo %}<a href="{{ entry.photo }}">Photo</a>{% else %}No photo{% endif %}
              {% for version in entry.versions %}{% if version.drawing != entry.drawing %} · <a href="{{ version.drawing }}">Version {{ forloop.counter }}</a>{% endif %}{% endfor %}
            </small>
          </figcaption>
        </figure>
        {% endwith %}{% endfor %}
      </div>
      {% endfor %}
    </main>
  </body>
</html>
