{% extends "pages/base.html" %}
{% block title %}This link isn’t available{% endblock %}
{% block content %}
<div class="empty-state">
  <svg class="icon-circle" viewBox="0 0 24 24" aria-hidden="true">
    <path d="M9 17H7A5 5 0 0 1 7 7h2m6 0h2a5 5 0 0 1 0 10h-2M13.5 3l-3 18" />
  </svg>
  <h1>This link isn’t available</h1>
  <p class="muted">It may have expired or been turned off. Ask the person who sent it for a new one.</p>
  <p class="muted">Already have the file? <a href="/verify">Check that it is unchanged.</a></p>
</div>
{% endblock %}
