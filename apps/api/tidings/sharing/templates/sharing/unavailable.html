{% extends "sharing/error.html" %}

{% block title %}We’ll be right back{% endblock %}

{% block message %}Tidings is unavailable for a moment. Try again shortly.{% endblock %}

{% block action %}<a class="button button-primary" href="{{ request.path }}">Try again</a>{% endblock %}
