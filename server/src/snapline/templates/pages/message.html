{% extends "pages/base.html" %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<h1>{{ heading }}</h1>
<p class="muted">{{ message }}</p>
{% endblock %}
