/** The background class and the foreground color token of badges, banners and avatars. */
export const TONES = {
  neutral: { className: "bg-border", color: "text" },
  solid: { className: "bg-accent", color: "on-accent" },
  accent: { className: "bg-highlight", color: "on-highlight" },
  success: { className: "bg-success", color: "on-success" },
  warning: { className: "bg-warning", color: "on-warning" },
  danger: { className: "bg-danger", color: "on-danger" },
  info: { className: "bg-info", color: "on-info" },
  violet: { className: "bg-violet", color: "on-violet" },
  inverse: { className: "bg-inverse", color: "on-inverse" },
  overlay: { className: "bg-scrim", color: "on-media" },
};
