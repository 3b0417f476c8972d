{% extends "recipes/page.html" %}

{% macro format_duration(minutes) -%}
  {% if minutes == 0 %}None{% endif %}
  {%- if minutes >= 60 %}{{ minutes // 60 }} hr {% endif %}
  {%- if minutes % 60 %}{{ minutes % 60 }}&nbsp;min{% endif %}
{%- endmacro %}

{% block title %}{{ recipe.title }}{% endblock %}

{% block content %}
<header class="card">
  <svg class="cover {{ recipe.course }}" viewBox="-179 -80 358 160" preserveAspectRatio="xMidYMid slice" aria-hidden="true">
    <path class="cutlery" d="M-103-42v20a9 9 0 0 0 18 0v-20M-94-42v86M94-12v56" />
    <ellipse class="cutlery spoon" cx="94" cy="-27" rx="9" ry="15" />
    <circle cy="4" r="67" fill="#22302a" opacity=".12" />
    <circle r="66" fill="#fbf7f0" />
    <circle r="54" fill="#fff" />
    {% include "recipes/dishes/" ~ recipe.course ~ ".svg" %}
  </svg>
  <p class="course">{{ recipe.course | replace("-", " ") | capitalize }}</p>
  <h1>{{ recipe.title }}</h1>
  <dl class="facts">
    <div><dt class="caption">Serves</dt><dd>{{ recipe.servings }}</dd></div>
    <div><dt class="caption">Prep</dt><dd>{{ format_duration(recipe.prep_minutes) }}</dd></div>
    <div><dt class="caption">Cooking</dt><dd>{{ format_duration(recipe.cook_minutes) }}</dd></div>
  </dl>
</header>

<section>
  <h2>Ingredients</h2>
  <ul class="card ingredients">
    {% for ingredient in recipe.ingredients %}
    <li><label><input type="checkbox" /><span>{{ ingredient }}</span></label></li>
    {% endfor %}
  </ul>
</section>

<section>
  <h2>Method</h2>
  <ol class="card steps">
    {% for step in recipe.steps %}
    <li>{{ step }}</li>
    {% endfor %}
  </ol>
</section>

<aside class="tip">
  <img src="{{ url_for('static', filename='mascot-happy.svg') }}" alt="" width="64" height="64" />
  <div>
    <h2>Use it up</h2>
    <p>{{ recipe.tip }}</p>
  </div>
</aside>

<footer class="caption">Crisper · Eat what you have, before it goes off.</footer>
{% endblock %}
