{% extends "pages/base.html" %}
{% block title %}This link no longer works{% endblock %}
{% block content %}
<div class="empty-state">
  <svg class="icon-circle" viewBox="0 0 24 24" aria-hidden="true">
    <circle cx="12" cy="12" r="9" />
    <path d="M12 7v5l3 2" />
  </svg>
  <h1>This link no longer works</h1>
  <p class="muted">It’s more than an hour old, or the account has already been deleted.</p>
  <a class="button" href="../delete-account">Get a new link</a>
</div>
{% endblock %}
