{% extends "sharing/error.html" %}

{% block title %}This page isn’t listed{% endblock %}

{% block message %}
  It may have been taken down, or the link may be incomplete. There’s plenty more going on around
  the island.
{% endblock %}

{% block action %}<a class="button button-primary" href="tidings://events">Open Tidings</a>{% endblock %}
