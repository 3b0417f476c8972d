<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{% block title %}{% endblock %} · Crisper</title>
    <link rel="icon" href="{{ url_for('static', filename='mascot-happy.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='theme.css') }}" />
    <style>{% include "recipes/page.css" %}</style>
  </head>
  <body>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
