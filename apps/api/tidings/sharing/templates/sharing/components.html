{# Import these "with context": they read `formatting`, `urls` and `current_date`. #}
{% from "sharing/icons.html" import render_icon %}

{% macro render_status_tag(record, last_date) %}
  {% if record.schedule_status != "scheduled" %}
    <span class="tag tag-destructive">{{ formatting.SCHEDULE_STATUS_LABELS[record.schedule_status] }}</span>
  {% elif last_date < current_date %}
    <span class="tag tag-muted">Ended</span>
  {% endif %}
{% endmacro %}

{% macro render_status_notice(record) %}
  {% set headline = {
    "canceled": "This has been canceled.",
    "postponed": "There’s no new date yet.",
  }.get(record.schedule_status) %}
  {% if headline or record.schedule_status_note %}
    <div class="notice {{ 'notice-destructive' if headline }}">
      {{ render_icon("info") }}
      <div>
        {% if headline %}<p class="label">{{ headline }}</p>{% endif %}
        {% if record.schedule_status_note %}<p>{{ record.schedule_status_note }}</p>{% endif %}
      </div>
    </div>
  {% endif %}
{% endmacro %}

{# The body of a call block becomes the row's trailing control. #}
{% macro render_row(icon_name, label, caption=none, has_strikethrough=false) %}
  <li class="row">
    {{ render_icon(icon_name) }}
    <div class="row-text {{ 'strikethrough' if has_strikethrough }}">
      <p class="label">{{ label }}</p>
      {% if caption %}<p class="caption">{{ caption }}</p>{% endif %}
    </div>
    {{ caller() if caller }}
  </li>
{% endmacro %}

{% macro render_website_row(url) %}
  {% call render_row("globe", "Website", urls.get_display_hostname(url)) %}
    <a class="chip" href="{{ url }}" rel="nofollow">Visit {{ render_icon("arrow-up-right") }}</a>
  {% endcall %}
{% endmacro %}

{% macro render_description(text) %}
  {% if text %}<p class="prose plain-text">{{ text | urlize(nofollow=true) }}</p>{% endif %}
{% endmacro %}

{% macro render_calendar_button(record, last_date, endpoint) %}
  {% if record.schedule_status == "scheduled" and last_date >= current_date %}
    <a class="button" href="{{ url_for(endpoint, id=record.id) }}">
      {{ render_icon("calendar-plus") }} Add to calendar
    </a>
  {% endif %}
{% endmacro %}

{% macro render_app_button(collection, record) %}
  <a class="button button-primary" href="tidings://{{ collection }}/{{ record.id }}">Open in Tidings</a>
{% endmacro %}
