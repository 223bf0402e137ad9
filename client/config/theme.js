// Color tokens. Each is a Tailwind color (bg-surface, border-border) and a key of useThemeColors().

const SHARED_COLORS = {
  transparent: "transparent",
  accent: "#fb923c",
  "accent-strong": "#f97316",
  "on-accent": "#0f172a",
  // The camera, the editors, and anything that is drawn over a photo.
  media: "#020617",
  "on-media": "#ffffff",
  "on-media-success": "#4ade80",
  "on-media-warning": "#fcd34d",
  scrim: "rgba(2, 6, 23, 0.65)",
  // Badges and avatars.
  success: "#dcfce7",
  "on-success": "#166534",
  warning: "#fef3c7",
  "on-warning": "#92400e",
  danger: "#fee2e2",
  "on-danger": "#991b1b",
  highlight: "#ffedd5",
  "on-highlight": "#9a3412",
  info: "#dbeafe",
  "on-info": "#1e40af",
  violet: "#ede9fe",
  "on-violet": "#5b21b6",
  destructive: "#dc2626",
  "on-destructive": "#ffffff",
};

export const THEME_COLORS = {
  light: {
    ...SHARED_COLORS,
    background: "#ffffff",
    surface: "#f8fafc",
    control: "#f1f5f9",
    "control-selected": "#ffffff",
    border: "#e2e8f0",
    "input-border": "#8593a8",
    text: "#1e293b",
    "text-secondary": "#475569",
    muted: "#64748b",
    "accent-text": "#c2410c",
    "accent-tint": "#ffedd5",
    "success-text": "#15803d",
    "danger-text": "#b91c1c",
    water: "#c3dcf5",
    inverse: "#0f172a",
    "on-inverse": "#f8fafc",
  },
  dark: {
    ...SHARED_COLORS,
    background: "#0f172a",
    surface: "#1e293b",
    control: "#1e293b",
    "control-selected": "#475569",
    border: "#334155",
    "input-border": "#64748b",
    text: "#f1f5f9",
    "text-secondary": "#cbd5e1",
    muted: "#94a3b8",
    "accent-text": "#fdba74",
    "accent-tint": "rgba(249, 115, 22, 0.15)",
    "success-text": "#4ade80",
    "danger-text": "#fca5a5",
    water: "#081226",
    inverse: "#f1f5f9",
    "on-inverse": "#0f172a",
  },
};

export const RAISED_SHADOW = "0 2px 8px rgba(15, 23, 42, 0.18)";

// Each weight of Inter is a font family of its own.
export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

// The limit of the system's text size. Titles have a lower one, so that a long word still fits on a line.
export const MAX_FONT_SCALE = 2;
// The text of a button or an input should stay on one line.
export const MAX_CONTROL_FONT_SCALE = 1.6;

export const TEXT_VARIANTS = {
  pageTitle: { weight: "bold", fontSize: 28, lineHeight: 34, letterSpacing: -0.5, maxFontScale: 1.4 },
  title: { weight: "bold", fontSize: 22, lineHeight: 28, letterSpacing: -0.3, maxFontScale: 1.6 },
  header: { weight: "bold", fontSize: 18, lineHeight: 24, letterSpacing: -0.2, maxFontScale: 1.8 },
  cardTitle: { weight: "semibold", fontSize: 16, lineHeight: 22, maxFontScale: 1.9 },
  body: { weight: "regular", fontSize: 15, lineHeight: 22 },
  label: { weight: "medium", fontSize: 14, lineHeight: 20 },
  secondary: { weight: "regular", fontSize: 13, lineHeight: 18 },
  badge: { weight: "semibold", fontSize: 12, lineHeight: 16 },
  section: { weight: "semibold", fontSize: 12, lineHeight: 16, letterSpacing: 0.6, textTransform: "uppercase" },
};

// Forms and lists are centered at this width on a tablet. The Tailwind class is max-w-content.
export const MAX_CONTENT_WIDTH = 640;
