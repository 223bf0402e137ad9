{% extends "pages/base.html" %} {% block title %}Mailbox{% endblock %} {% block content %}
<h1>Development mailbox</h1>
<p class="muted">Mail that the server would have sent, newest first. Reload to see more.</p>
{% for message in messages %}
<details class="card">
  <summary><strong>{{ message.subject }}</strong><br /><span class="muted">{{ message.to }}</span></summary>
  <iframe
    title="{{ message.subject }}"
    srcdoc="<base target='_blank'>{{ message.html }}"
    style="width: 100%; height: 620px; margin-top: 12px; border: 0"
  ></iframe>
</details>
{% else %}
<p class="card">No mail yet. Invite someone to a project, or create an account.</p>
{% endfor %} {% endblock %}
