<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Open Crisper</title>
    <link rel="stylesheet" href="{{ url_for('static', filename='theme.css') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='email-link.css') }}" />
  </head>
  <body>
    <main>
      {% set mascot = "mascot-happy.svg" if link else "mascot-worried.svg" %}
      <div class="mascot">
        <img src="{{ url_for('static', filename=mascot) }}" alt="" width="120" height="120" />
      </div>
      {% if link %}
      <h1>You’re nearly in</h1>
      <p>Open the app to {{ "choose a new password" if link.reset_password else "finish signing in" }}.</p>
      <a href="crisper://email-link?token={{ token | urlencode }}">Open Crisper</a>
      <small>Nothing happening? Open this email on the phone that has Crisper.</small>
      {% else %}
      <h1>This link has gone off</h1>
      <p>It has been used already, or it’s too old. Ask for a fresh one in the app.</p>
      <a href="crisper://">Open Crisper</a>
      {% endif %}
    </main>
    <footer><strong>Crisper</strong> Eat what you have, before it goes off.</footer>
  </body>
</html>
