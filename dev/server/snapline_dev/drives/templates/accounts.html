{% extends "layout.html" %} {% block content %}
<h1>Fake drives</h1>
{% for account in accounts %}
<h2>{{ provider_names[account.provider] }}: {{ account.email }}</h2>
<form method="post">
  <button formaction="accounts/{{ account.provider }}/{{ account.email | urlencode }}/revoke">Revoke access</button>
  <button formaction="accounts/{{ account.provider }}/{{ account.email | urlencode }}/toggle-full">
    {{ "Free up space" if account.behavior.is_full else "Fill the drive" }}
  </button>
</form>
<form method="post" action="accounts/{{ account.provider }}/{{ account.email | urlencode }}/trash">
  <label>Path <input name="path" placeholder="/Jobs" required /></label>
  <button>Move to trash</button>
</form>
<ul>
  {% for path in account.list_file_paths() %}
  <li>{{ path }}</li>
  {% else %}
  <li>No files</li>
  {% endfor %}
</ul>
{% else %}
<p>Connect a drive in the app, under Account → Drives.</p>
{% endfor %} {% endblock %}
