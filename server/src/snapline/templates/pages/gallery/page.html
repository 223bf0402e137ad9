{% extends "pages/base.html" %}
{% macro format_photo_count(count) %}{{ "{:,}".format(count) }} photo{{ "" if count == 1 else "s" }}{% endmacro %}
{% macro render_icon(path) %}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ path }}" /></svg>
{% endmacro %}
{% block title %}{{ gallery.project.name }}{% endblock %}
{% block styles %}
<style>{% include "pages/gallery/styles.css" %}</style>
{% endblock %}
{% block content %}
{% if gallery.company %}
<div class="company">
  {% if gallery.company.logo_key %}
  <img src="{{ gallery_path }}/logo" alt="Company logo" />
  {% endif %}
  <div>
    <strong>{{ gallery.company.name or "" }}</strong>
    <div class="muted">{{ gallery.company.contact_line or "" }}</div>
  </div>
</div>
{% endif %}
<div class="summary">
  <div>
    <h1>{{ gallery.project.name }}</h1>
    <div class="muted">
      {% if gallery.project.address %}{{ gallery.project.address }} · {% endif %}
      {{ format_photo_count(gallery.photo_count) }}
    </div>
    {% if gallery.expiry_date %}
    <small class="muted">Available until {{ gallery.expiry_date }}</small>
    {% endif %}
  </div>
  {% if gallery.next_cursor or query.cursor or query.end_date %}
  <form class="date-form" action="{{ gallery_path }}">
    <label class="muted" for="end-date">Jump to</label>
    <input id="end-date" type="date" name="endDate" value="{{ query.end_date or '' }}" max="9999-12-31" required />
    <button class="button secondary">Go</button>
  </form>
  {% endif %}
</div>
{% if query.cursor or query.end_date %}
<p><a href="{{ gallery_path }}">Back to the newest photos</a></p>
{% endif %}

<div id="days">
  {% for day in gallery.days %}
  <section data-date="{{ day.local_date }}">
    <div class="day-heading">
      <h2>{{ day.label }}</h2>
      <span class="muted">{{ format_photo_count(day.photo_count) }}</span>
    </div>
    <ul class="grid">
      {% for photo in day.photos %}
      {% set photo_path = gallery_path ~ "/photos/" ~ photo.id %}
      <li>
        <a class="photo" href="{{ photo_path }}?rendition=preview">
          <img src="{{ photo_path }}?rendition=thumbnail" alt="{{ photo.caption or 'Photo' }}" loading="lazy" />
          <span>{{ photo.local_time }}</span>
        </a>
        <template>
          <p class="image-error" hidden>This photo didn’t load. Check your connection and reload the page.</p>
          <img
            srcset="{{ photo_path }}?rendition=preview 1280w, {{ photo_path }} 2560w"
            sizes="(min-width: 900px) 75vw, 100vw"
            alt="{{ photo.caption or 'Photo' }}"
          />
          <div class="details">
            <h2>{{ day.label }}, {{ photo.local_time }}</h2>
            {% if photo.caption %}
            <p class="caption">{{ photo.caption }}</p>
            {% endif %}
            {% if photo.tags %}
            <ul class="tags">
              {% for tag in photo.tags %}
              <li>{{ tag }}</li>
              {% endfor %}
            </ul>
            {% endif %}
            <dl>
              {% for label, value in photo.metadata_by_label.items() %}
              <dt>{{ label }}</dt>
              <dd>{{ value }}</dd>
              {% endfor %}
              <dt>SHA-256</dt>
              <dd><code>{{ photo.sha256 }}</code></dd>
            </dl>
            <a class="button" href="{{ photo_path }}" download>
              {{ render_icon("M12 4v11m-5-5 5 5 5-5M5 20h14") }} Download photo
            </a>
          </div>
        </template>
      </li>
      {% endfor %}
    </ul>
  </section>
  {% else %}
  <div class="empty-state">
    <svg class="icon-circle" viewBox="0 0 24 24" aria-hidden="true">
      <rect x="3" y="4" width="18" height="16" rx="2" />
      <path d="m3 16 5-5 6 6m-2-2 4-3 5 4M16 8h.01" />
    </svg>
    <h2>{{ "No photos on or before that day" if query.end_date else "No photos here yet" }}</h2>
    <p class="muted">{{ "Choose a later date." if query.end_date else "Shared photos will appear on this page." }}</p>
  </div>
  {% endfor %}
</div>
{% if gallery.next_cursor %}
<a id="next-page" class="button secondary" href="{{ gallery_path }}?cursor={{ gallery.next_cursor | urlencode }}">
  Show older photos
</a>
{% endif %}
{% if gallery.days %}
<p class="muted footnote">Downloaded a photo? <a href="/verify">Check that it is unchanged.</a></p>
{% endif %}

<dialog id="lightbox" aria-label="Photo">
  <button id="close-lightbox" aria-label="Close">{{ render_icon("M6 6l12 12M18 6 6 18") }}</button>
  <button id="previous-photo" aria-label="Previous photo">{{ render_icon("m15 5-7 7 7 7") }}</button>
  <button id="next-photo" aria-label="Next photo">{{ render_icon("m9 5 7 7-7 7") }}</button>
  <div id="lightbox-content" aria-live="polite"></div>
</dialog>
<script type="module" nonce="{{ nonce }}">{% include "pages/gallery/script.js" %}</script>
{% endblock %}
