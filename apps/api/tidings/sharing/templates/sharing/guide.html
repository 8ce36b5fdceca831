{% extends "sharing/record.html" %}
{% import "sharing/components.html" as components with context %}
{% from "sharing/icons.html" import render_icon %}

{% block content %}
  <header>
    <p class="tags">
      <span class="tag">{{ render_icon("book-open") }} {{ formatting.GUIDE_CATEGORY_LABELS[guide.category] }}</span>
      <span class="caption">Updated {{ "{0:%b} {0.day}, {0.year}".format(guide.updated_at) }}</span>
    </p>
    <h1>{{ guide.title }}</h1>
    {% if guide.author_name %}<p class="caption">By {{ guide.author_name }}</p>{% endif %}
  </header>

  <div class="prose">{{ body }}</div>

  {% if guide.places %}
    <section>
      <div class="section-header"><h2>Places we recommend</h2></div>
      <ul class="card">
        {% for place in guide.places %}
          <li class="row place">
            <div class="row-text">
              <h3>{{ place.name }}</h3>
              {% if place.town %}<p class="caption">{{ formatting.format_town(place.town) }}</p>{% endif %}
            </div>
            <div class="chips">
              {% if place.town %}
                {% set destination = formatting.format_location(place.town, place.name) %}
                <a class="chip" href="{{ urls.build_directions_url(destination) }}" aria-label="Directions to {{ place.name }}">
                  Directions
                </a>
              {% endif %}
              {% if place.phone %}
                <a class="chip" href="{{ urls.build_phone_url(place.phone) }}" aria-label="Call {{ place.name }}">
                  Call
                </a>
              {% endif %}
              {% if place.url %}
                <a class="chip" href="{{ place.url }}" aria-label="Site of {{ place.name }}">
                  Site {{ render_icon("arrow-up-right") }}
                </a>
              {% endif %}
            </div>
          </li>
        {% endfor %}
      </ul>
    </section>
  {% endif %}
{% endblock %}

{% block actions %}{{ components.render_app_button("guides", guide) }}{% endblock %}
