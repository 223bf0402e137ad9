<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fake drives</title>
    <style>
      body {
        font:
          16px/1.5 system-ui,
          sans-serif;
        margin: 32px auto;
        max-width: 640px;
        padding: 0 16px;
      }
      button,
      input {
        font: inherit;
        margin: 4px 0;
        padding: 10px 14px;
      }
    </style>
  </head>
  <body>
    {% block content %}{% endblock %}
  </body>
</html>
