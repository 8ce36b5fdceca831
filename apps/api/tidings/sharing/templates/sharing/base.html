<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="theme-color" content="#f4f0e8" media="(prefers-color-scheme: light)">
    <meta name="theme-color" content="#0a1116" media="(prefers-color-scheme: dark)">
    <title>{% block title %}{% endblock %} · Tidings</title>
    <link rel="icon" href="{{ url_for('share.static', filename='icon.png') }}">
    <link rel="stylesheet" href="{{ url_for('share.static', filename='theme.css') }}">
    <link rel="stylesheet" href="{{ url_for('share.static', filename='layout.css') }}">
    <link rel="stylesheet" href="{{ url_for('share.static', filename='components.css') }}">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="site-header">
      <span class="wordmark">tidings</span>
      <span class="caption">Martha’s Vineyard</span>
    </header>
    {% block main %}{% endblock %}
    <footer class="site-footer caption">
      Tidings is a free app for Martha’s Vineyard: big weekends, daily events and local guides.
    </footer>
  </body>
</html>
