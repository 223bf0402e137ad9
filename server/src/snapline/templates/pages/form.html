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
  select {
    padding-right: 44px;
    appearance: none;
    background: var(--background) url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'%3E%3Cpath d='M3 6l5 5 5-5' fill='none' stroke='%238593a8' stroke-width='2' stroke-linecap='round'/%3E%3C/svg%3E") no-repeat right 14px center / 16px;
    text-overflow: ellipsis;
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
