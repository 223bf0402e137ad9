{% extends "pages/form.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<h1>Delete your account</h1>
<p class="muted">You don’t need the app for this. We’ll email you a link that shows what will be deleted, and asks you to confirm.</p>
<form method="post">
  <label for="email">Email</label>
  <input id="email" name="email" inputmode="email" autocomplete="email" autocapitalize="none" spellcheck="false" value="{{ email }}" required />
  {% if error_code == "invalid_email" %}
  <p class="error" role="alert">That doesn’t look like an email address.</p>
  {% elif error_code %}
  <p class="error" role="alert">That’s too many requests. Use the link that we already sent, or try again later.</p>
  {% endif %}
  <button class="button">Email me the link</button>
</form>
<div class="card">
  <ul>
    <li>Your profile and your own projects are erased within 30 days.</li>
    <li>Photos that you took in other people’s projects stay with those teams, under “Former member”.</li>
    <li>To keep a copy, first use Export my data in the app.</li>
  </ul>
</div>
<a class="button secondary" href="privacy">How we handle your data</a>
{% endblock %}
