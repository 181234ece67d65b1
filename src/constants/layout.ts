/** Without the bottom safe area inset. */
export const TAB_BAR_HEIGHT = 62;
/** How far the center button rises above the tab bar. */
export const CENTER_BUTTON_RISE = 22;
export const HEADER_HEIGHT = 64;
export const SCREEN_MARGIN = 20;
