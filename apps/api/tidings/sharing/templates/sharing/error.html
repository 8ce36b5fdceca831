{% extends "sharing/base.html" %}

{% block main %}
  <main class="error-state">
    <img src="{{ url_for('share.static', filename='covers/fishing.webp') }}" alt="">
    <h1>{{ self.title() }}</h1>
    <p class="prose">{% block message %}{% endblock %}</p>
    {% block action %}{% endblock %}
  </main>
{% endblock %}
