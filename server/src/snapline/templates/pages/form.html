{% extends "pages/base.html" %}
{% block styles %}
<style>
  label { display: block; margin: 20px 0 6px; font-size: 14px; font-weight: 600; }
  input, select {
    width: 100%;
    min-height: 52px;
    padding: 0 14px;
    border: 1px solid var(--input-border);
    border-radius: 8px;
    background: var(--background);
    color: var(--text);
    font: inherit;
  }
  ul { padding-left: 20px; }
  li + li { margin-top: 8px; }
  .error, .warning { padding: 12px 14px; border-radius: 8px; }
  .error { background: #fee2e2; color: #991b1b; }
  .warning { background: #fef3c7; color: #92400e; }
  .warning a { color: inherit; }
  .button.destructive { margin-top: 24px; background: #dc2626; color: #ffffff; }
</style>
{% endblock %}
