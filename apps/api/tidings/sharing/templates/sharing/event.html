{% extends "sharing/record.html" %}
{% import "sharing/components.html" as components with context %}
{% from "sharing/icons.html" import render_icon %}

{% set category_icon_names = {
  "music": "music",
  "art": "palette",
  "talk": "mic",
  "kids": "baby",
  "market": "shopping-basket",
} %}

{# Later than last_date for an event that runs past midnight. #}
{% set end_date = event.ends_at.date() if event.ends_at and not event.all_day else event.last_date %}

{% block content %}
  <header>
    <p class="tags">
      {% if event.category == "other" %}
        <span class="tag">{{ render_icon("calendar") }} Event</span>
      {% else %}
        <span class="tag">
          {{ render_icon(category_icon_names[event.category]) }}
          {{ formatting.EVENT_CATEGORY_LABELS[event.category] }}
        </span>
      {% endif %}
      {{ components.render_status_tag(event, end_date) }}
    </p>
    <h1>{{ event.title }}</h1>
  </header>

  {{ components.render_status_notice(event) }}

  <ul class="card">
    {{ components.render_row(
      "clock",
      formatting.format_date_range(event.first_date, event.last_date),
      formatting.format_event_times(event),
      has_strikethrough=event.schedule_status != "scheduled",
    ) }}
    {% set address = [event.address, formatting.format_town(event.town)] | select | join(", ") %}
    {% call components.render_row("map-pin", event.place, address) %}
      <a class="chip" href="{{ urls.build_event_directions_url(event) }}">Directions</a>
    {% endcall %}
    {% if event.price_text %}{{ components.render_row("ticket", event.price_text) }}{% endif %}
  </ul>

  {{ components.render_description(event.description) }}

  {% if weekend or event.url or event.phone %}
    <ul class="card">
      {% if weekend %}
        <li class="row">
          {{ render_icon("sailboat") }}
          <a class="row-text row-link label" href="{{ url_for('share.show_weekend', id=weekend.id) }}">
            Part of {{ weekend.title }}
          </a>
          {{ render_icon("chevron-right") }}
        </li>
      {% endif %}
      {% if event.url %}{{ components.render_website_row(event.url) }}{% endif %}
      {% if event.phone %}
        {% call components.render_row("phone", event.phone) %}
          <a class="chip" href="{{ urls.build_phone_url(event.phone) }}">Call</a>
        {% endcall %}
      {% endif %}
    </ul>
  {% endif %}
{% endblock %}

{% block actions %}
  {{ components.render_calendar_button(event, end_date, "share.download_event") }}
  {{ components.render_app_button("events", event) }}
{% endblock %}
