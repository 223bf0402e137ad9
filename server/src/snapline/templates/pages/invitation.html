{% extends "pages/base.html" %}
{% block title %}Join {{ invitation.project_name }}{% endblock %}
{% block styles %}
<style>
  .code {
    font: 700 26px/1.2 ui-monospace, Menlo, Consolas, monospace;
    letter-spacing: 3px;
    text-align: center;
    user-select: all;
  }
</style>
{% endblock %}
{% block content %}
<h1>Join {{ invitation.project_name }}</h1>
<p class="muted">{{ invitation.inviter_name }} invited you. {{ role_description }}</p>
<a class="button" href="{{ app_url }}">Open in Snapline</a>
<section class="card">
  <h2>Don’t have the app yet?</h2>
  <p>Install Snapline on your phone, then open this page again. You can also choose “Join with a code” in the app and enter:</p>
  <p class="code">{{ code }}</p>
  {% if app_store_url %}
  <a class="button secondary" href="{{ app_store_url }}">Get it for iPhone</a>
  {% endif %}
  {% if play_store_url %}
  <a class="button secondary" href="{{ play_store_url }}">Get it for Android</a>
  {% endif %}
</section>
{% endblock %}
