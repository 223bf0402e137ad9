{% extends "pages/base.html" %}
{% block title %}This link no longer works{% endblock %}
{% block content %}
<h1>This link no longer works</h1>
<p class="muted">It’s more than an hour old, or the account has already been deleted.</p>
<a class="button" href="../delete-account">Get a new link</a>
{% endblock %}
