{% extends "pages/form.html" %}
{% macro format_photo_count(project) %}{{ "{:,}".format(project.photo_count) }} photo{{ "" if project.photo_count == 1 else "s" }}{% endmacro %}
{% block title %}Delete your account?{% endblock %}
{% block content %}
<h1>Delete your account?</h1>
<p class="muted">This deletes {{ email }}, and can’t be undone.</p>
{% if error_code in ["new_owner_project_limit", "new_owner_storage_limit"] %}
<p class="error" role="alert">A new owner’s plan has no room for the project. Ask them to upgrade, or choose someone else. Nothing was deleted.</p>
{% elif error_code %}
<p class="error" role="alert">Choose what happens to each shared project. Nothing was deleted.</p>
{% endif %}
{% if preview.has_renewing_subscription %}
<p class="warning">Your subscription keeps renewing until you cancel it in the <a href="https://apps.apple.com/account/subscriptions">App Store</a> or <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.</p>
{% endif %}
<div class="card">
  <ul>
    <li>You’re signed out everywhere. Photos that your phone hasn’t uploaded yet are erased from it.</li>
    <li>Your profile is erased within 30 days.</li>
    {% for project in preview.unshared_projects %}
    <li><strong>{{ project.name }}</strong> ({{ format_photo_count(project) }}) is erased.</li>
    {% endfor %}
    {% if preview.assigned_seat_count %}
    <li>The people who have your seats lose them.</li>
    {% endif %}
    <li>Your photos in other people’s projects stay there, under “Former member”. PDFs that were already made there don’t change.</li>
  </ul>
</div>
<form method="post">
  {% for project in preview.shared_projects %}
  {% if loop.first %}<h2>Projects that you share</h2>{% endif %}
  <label for="{{ project.id }}">{{ project.name }} · {{ format_photo_count(project) }}</label>
  <select id="{{ project.id }}" name="choices" required>
    <option value="">Choose what happens to it</option>
    {% for teammate in project.teammates %}
    <option value="{{ teammate.membership_id }}" {{ "selected" if teammate.membership_id in choices else "" }}>Transfer to {{ teammate.display_name }} ({{ teammate.email }})</option>
    {% endfor %}
    <option value="{{ project.id }}" {{ "selected" if project.id in choices else "" }}>Delete it for everyone</option>
  </select>
  {% endfor %}
  <button class="button destructive">Delete my account</button>
</form>
{% endblock %}
