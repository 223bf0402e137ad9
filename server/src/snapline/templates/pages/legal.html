{% extends "pages/base.html" %}
{% block styles %}
<style>
  main { max-width: 680px; }
  h2 { margin: 32px 0 8px; }
  ul { padding-left: 20px; }
  li { margin: 6px 0; }
  table { width: 100%; border-collapse: collapse; font-size: 14px; overflow-wrap: normal; }
  th, td { padding: 10px 8px 10px 0; border-bottom: 1px solid var(--border); text-align: left; vertical-align: bottom; }
  tr > :last-child { padding-right: 0; }
  nav a { padding: 12px 0; }
  nav { display: flex; flex-wrap: wrap; column-gap: 24px; margin-top: 32px; padding-top: 4px; border-top: 1px solid var(--border); }
</style>
{% endblock %}
{% block content %}
<h1>{{ self.title() }}</h1>
{% block sections %}{% endblock %}
<h2>Questions</h2>
<p>Write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
<nav><a href="terms">Terms</a><a href="privacy">Privacy</a><a href="delete-account">Delete your account</a></nav>
{% endblock %}
