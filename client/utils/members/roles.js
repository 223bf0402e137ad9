export const ROLES = {
  owner: {
    label: "Owner",
    phrase: "the Owner",
    tone: "accent",
    description: "Can do everything, including deleting the project",
  },
  admin: { label: "Admin", phrase: "an Admin", description: "Manages people, photos and drive sync" },
  editor: { label: "Editor", phrase: "an Editor", description: "Takes photos, marks up, builds reports" },
  viewer: { label: "Viewer", phrase: "a Viewer", description: "Looks and searches, changes nothing" },
};

export const ASSIGNABLE_ROLE_OPTIONS = ["admin", "editor", "viewer"].map((value) => ({ value, ...ROLES[value] }));
