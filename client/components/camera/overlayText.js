/** Larger text over the viewfinder would hide what the user is photographing. */
export const OVERLAY_MAX_FONT_SCALE = 1.3;
