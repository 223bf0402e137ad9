<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ content.subject }}</title>
  </head>
  <body
    style="
      margin: 0;
      padding: 24px 12px;
      background: #f1f5f9;
      color: #1e293b;
      font:
        16px/1.5 Inter,
        -apple-system,
        &quot;Segoe UI&quot;,
        Roboto,
        Arial,
        sans-serif;
    "
  >
    <table
      role="presentation"
      align="center"
      width="100%"
      cellpadding="0"
      cellspacing="0"
      style="max-width: 520px; table-layout: fixed; overflow-wrap: break-word"
    >
      <tr>
        <td
          style="
            padding: 18px 24px;
            border-radius: 12px 12px 0 0;
            background: #fb923c;
            color: #0f172a;
            font-size: 20px;
            font-weight: 700;
          "
        >
          Snapline
        </td>
      </tr>
      <tr>
        <td style="padding: 24px; border-radius: 0 0 12px 12px; background: #ffffff">
          <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 1.3">{{ content.heading }}</h1>
          {% for paragraph in content.paragraphs %}
          <p style="margin: 0 0 12px">{{ paragraph }}</p>
          {% endfor %} {% if content.code %}
          <p
            style="
              margin: 16px 0;
              padding: 14px;
              border-radius: 8px;
              background: #f1f5f9;
              font:
                700 26px/1.2 Menlo,
                Consolas,
                monospace;
              letter-spacing: 3px;
              text-align: center;
            "
          >
            {{ content.code }}
          </p>
          {% endif %} {% if content.action %}
          <a
            href="{{ content.action.url }}"
            style="
              display: block;
              margin: 16px 0;
              padding: 14px;
              border-radius: 8px;
              background: #fb923c;
              color: #0f172a;
              font-weight: 600;
              text-align: center;
              text-decoration: none;
            "
            >{{ content.action.label }}</a
          >
          {% endif %} {% if content.footnote %}
          <p style="margin: 16px 0 0; color: #64748b; font-size: 13px">{{ content.footnote }}</p>
          {% endif %}
        </td>
      </tr>
      <tr>
        <td style="padding: 16px; color: #475569; font-size: 13px; text-align: center">
          Every jobsite photo, stamped and filed.
        </td>
      </tr>
    </table>
  </body>
</html>
