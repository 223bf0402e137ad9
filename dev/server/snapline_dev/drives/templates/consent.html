{% extends "layout.html" %} {% block content %}
<h1>Fake {{ provider_names[provider] }}</h1>
<p>Snapline asks for: {{ scope }}</p>
<form method="post">
  <p>
    <label>Account <input name="email" type="email" value="office@example.com" required /></label>
  </p>
  <button name="decision" value="allow">Allow</button>
  <button name="decision" value="deny">Deny</button>
</form>
{% endblock %}
