export const fakeWebView = {
  HtmlView: ({ html, label, backgroundColor }) => (
    <iframe title={label} aria-label={label} srcDoc={html} style={{ flex: 1, border: 0, backgroundColor }} />
  ),
};
