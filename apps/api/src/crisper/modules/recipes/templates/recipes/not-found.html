{% extends "recipes/page.html" %}
{% block title %}Recipe not found{% endblock %}
{% block content %}
<section class="empty">
  <img src="{{ url_for('static', filename='mascot-worried.svg') }}" alt="" width="120" height="120" />
  <h1>We can’t find that recipe</h1>
  <p class="caption">Go back to Recipes in Crisper for more ideas.</p>
</section>
{% endblock %}
