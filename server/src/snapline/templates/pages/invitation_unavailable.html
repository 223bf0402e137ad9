{% extends "pages/base.html" %}
{% block title %}Invitation{% endblock %}
{% block content %}
<div class="empty-state">
  <svg class="icon-circle" viewBox="0 0 24 24" aria-hidden="true">
    <rect x="2.5" y="5" width="19" height="14" rx="2" />
    <path d="m6 9 6 4.5L18 9" />
  </svg>
  {% if reason == "invitation_used" %}
  <h1>This invitation has been used</h1>
  <p class="muted">If you accepted it, the project is waiting in the app. If not, ask the sender for a new one.</p>
  <a class="button" href="{{ app_url }}">Open Snapline</a>
  {% elif reason == "invitation_expired" %}
  <h1>This invitation has expired</h1>
  <p class="muted">Ask the person who invited you to send it again.</p>
  {% else %}
  <h1>We can’t find this invitation</h1>
  <p class="muted">It may have been cancelled or replaced. Look for a newer email, or ask the sender for a new one.</p>
  {% endif %}
</div>
{% endblock %}
