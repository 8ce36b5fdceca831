{% extends "sharing/base.html" %}

{% block title %}{{ metadata.title }}{% endblock %}

{% block head %}
  <link rel="canonical" href="{{ metadata.url }}">
  <meta name="description" content="{{ metadata.description }}">
  <meta property="og:site_name" content="Tidings">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ metadata.title }}">
  <meta property="og:description" content="{{ metadata.description }}">
  <meta property="og:url" content="{{ metadata.url }}">
  <meta property="og:image" content="{{ metadata.cover_url }}">
  <meta name="twitter:card" content="summary_large_image">
  <script type="application/ld+json">{{ metadata.json_ld | tojson }}</script>
{% endblock %}

{% block main %}
  <main>
    <article class="record">
      <img class="cover" src="{{ metadata.cover_path }}" alt="">
      {% block content %}{% endblock %}
    </article>
    <div class="action-bar">
      <nav aria-label="Actions">{% block actions %}{% endblock %}</nav>
    </div>
  </main>
{% endblock %}
