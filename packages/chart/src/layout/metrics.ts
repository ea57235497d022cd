export const AXIS_FONT_SIZE = 11;
export const TEXT_LINE_HEIGHT = 13;
export const TIME_SCALE_HEIGHT = 26;
/** The space on each side of the labels of the price axis. */
export const AXIS_PADDING = 6;
export const BADGE_SIZE = 16;
/** The strip at the bottom of the price pane that holds the marker badges. */
export const BADGE_ROW_HEIGHT = 24;
