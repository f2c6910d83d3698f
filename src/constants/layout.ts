/** `lg` is the gutter that headers and content share. */
export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = {
  chip: 6,
  snackbar: 8,
  control: 10,
  tile: 12,
  sheet: 12,
  card: 16,
  dialog: 22,
  round: 999,
};

export type SpaceName = keyof typeof SPACE;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const ICON_SIZE = { small: 16, medium: 20, large: 22 };

export const MAX_WIDTH = { content: 640, sheet: 560, dialog: 360, tabletDialog: 480 };

export const TABLET = { minWidth: 600, spaceScale: 1.25, typeScale: 1.15 };

/** From this width a list and the open entry stand side by side. */
export const WIDE_MIN_WIDTH = 840;
