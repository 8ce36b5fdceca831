{% extends "sharing/record.html" %}
{% import "sharing/components.html" as components with context %}
{% from "sharing/icons.html" import render_icon %}

{% block content %}
  <header>
    <p class="tags">
      <span class="tag">{{ render_icon("sailboat") }} Big weekend</span>
      {{ components.render_status_tag(weekend, weekend.end_date) }}
    </p>
    <h1>{{ weekend.title }}</h1>
  </header>

  {{ components.render_status_notice(weekend) }}

  <ul class="card">
    {{ components.render_row(
      "calendar",
      formatting.format_date_range(weekend.start_date, weekend.end_date),
      has_strikethrough=weekend.schedule_status != "scheduled",
    ) }}
    {% call components.render_row("map-pin", formatting.format_town(weekend.town)) %}
      {% if weekend.town %}
        {% set destination = formatting.format_location(weekend.town) %}
        <a class="chip" href="{{ urls.build_directions_url(destination) }}">Directions</a>
      {% endif %}
    {% endcall %}
    {% if weekend.url %}{{ components.render_website_row(weekend.url) }}{% endif %}
  </ul>

  {{ components.render_description(weekend.description) }}

  {% set day_count = (weekend.end_date - weekend.start_date).days + 1 %}
  {% for day, items in weekend.schedule | groupby("day") %}
    <section>
      <div class="section-header">
        <h2>{{ day.strftime("%A, %b") }} {{ day.day }}</h2>
        <p class="caption">
          {% if day_count > 1 %}Day {{ (day - weekend.start_date).days + 1 }} of {{ day_count }} ·{% endif %}
          Times ET
        </p>
      </div>
      <ol class="card">
        {% for item in items %}
          <li class="row">
            <p class="row-time">{{ formatting.format_schedule_time(item.time) if item.time else "All day" }}</p>
            <div class="row-text">
              {% if item.public_event_id %}
                <a class="row-link label" href="{{ url_for('share.show_event', id=item.public_event_id) }}">
                  {{ item.title }}
                </a>
              {% else %}
                <p class="label">{{ item.title }}</p>
              {% endif %}
              {% if item.place %}<p class="caption">{{ item.place }}</p>{% endif %}
            </div>
            {{ render_icon("chevron-right") if item.public_event_id }}
          </li>
        {% endfor %}
      </ol>
    </section>
  {% else %}
    {% if weekend.schedule_status == "scheduled" and weekend.end_date >= current_date %}
      <div class="notice">
        {{ render_icon("clock") }}
        <div>
          <p class="label">Schedule coming soon</p>
          <p>We’ll add it here once the organizers announce it.</p>
        </div>
      </div>
    {% endif %}
  {% endfor %}
{% endblock %}

{% block actions %}
  {{ components.render_calendar_button(weekend, weekend.end_date, "share.download_weekend") }}
  {{ components.render_app_button("weekends", weekend) }}
{% endblock %}
