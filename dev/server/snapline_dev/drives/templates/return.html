{% extends "layout.html" %} {% block content %}
<p>Returning to Snapline…</p>
<script>
  // The browser preview opens the consent page in a popup. A phone's system browser has no opener.
  if (window.opener) window.opener.postMessage({ authSessionUrl: location.href }, "*");
  else location.replace(`snapline://drives${location.search}`);
</script>
{% endblock %}
