export const fakeWebView = {
  HtmlView: ({ html, label }) => (
    <iframe title={label} aria-label={label} srcDoc={html} style={{ flex: 1, border: 0, colorScheme: "normal" }} />
  ),
};
