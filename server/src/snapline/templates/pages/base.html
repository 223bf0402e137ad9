<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>{% block title %}{% endblock %} · Snapline</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #ffffff;
        --surface: #f8fafc;
        --border: #e2e8f0;
        --input-border: #8593a8;
        --text: #1e293b;
        --muted: #64748b;
        --accent: #fb923c;
        --on-accent: #0f172a;
        --accent-text: #c2410c;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0f172a;
          --surface: #1e293b;
          --border: #334155;
          --input-border: #64748b;
          --text: #f1f5f9;
          --muted: #94a3b8;
          --accent-text: #fdba74;
        }
      }
      * {
        box-sizing: border-box;
      }
      body {
        margin: 0;
        background: var(--background);
        color: var(--text);
        font:
          16px/1.5 Inter,
          system-ui,
          sans-serif;
        overflow-wrap: anywhere;
      }
      .brand {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 10px;
        padding: 14px 16px;
        border-bottom: 1px solid var(--border);
        font-size: 18px;
        font-weight: 700;
      }
      main {
        max-width: 480px;
        margin: 0 auto;
        padding: 32px 16px;
      }
      h1 {
        margin: 0 0 8px;
        font-size: 28px;
        line-height: 1.2;
        letter-spacing: -0.5px;
      }
      h2 {
        font-size: 18px;
      }
      a {
        color: var(--accent-text);
      }
      .muted {
        color: var(--muted);
      }
      .card {
        margin: 24px 0;
        padding: 16px;
        border: 1px solid var(--border);
        border-radius: 12px;
        background: var(--surface);
      }
      .card > :first-child {
        margin-top: 0;
      }
      .card > :last-child {
        margin-bottom: 0;
      }
      .icon-circle {
        width: 72px;
        height: 72px;
        padding: 17px;
        border-radius: 50%;
        background: rgb(249 115 22 / 15%);
        fill: none;
        stroke: var(--accent-text);
        stroke-width: 1.6;
        stroke-linecap: round;
        stroke-linejoin: round;
      }
      .empty-state {
        padding: 12vh 0;
        text-align: center;
        text-wrap: balance;
      }
      .empty-state :is(h1, h2, p) {
        margin: 12px 0 0;
      }
      .button {
        display: flex;
        align-items: center;
        justify-content: center;
        width: 100%;
        min-height: 52px;
        margin: 12px 0;
        padding: 8px 20px;
        border: 0;
        border-radius: 8px;
        background: var(--accent);
        color: var(--on-accent);
        font: inherit;
        font-weight: 600;
        text-decoration: none;
        cursor: pointer;
      }
      .empty-state .button {
        margin-top: 24px;
      }
      .button.secondary {
        border: 1px solid var(--input-border);
        background: none;
        color: var(--text);
      }
    </style>
    {% block styles %}{% endblock %}
  </head>
  <body>
    <header class="brand">
      <svg viewBox="0 0 100 100" width="32" height="32" aria-hidden="true">
        <rect width="100" height="100" rx="24" fill="#fb923c" />
        <g fill="none" stroke="#0f172a" stroke-width="7" stroke-linecap="round" stroke-linejoin="round">
          <path d="M22 39V29a6 6 0 0 1 6-6h10M62 23h10a6 6 0 0 1 6 6v10M22 77h56" />
          <circle cx="50" cy="49" r="12.5" />
        </g>
      </svg>
      Snapline
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
