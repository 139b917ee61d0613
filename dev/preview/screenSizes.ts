export const SCREEN_SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

export type ScreenSize = (typeof SCREEN_SIZES)['phone'];
