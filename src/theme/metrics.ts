export const spacing = {
  tight: 4,
  chip: 8,
  gap: 13,
  card: 18,
  screen: 20,
  section: 28,
} as const;

export const radii = { small: 12, tile: 16, button: 18, card: 24, capsule: 999 } as const;

export const sizes = {
  touchTarget: 44,
  drawerItem: 48,
  button: 54,
  header: 62,
  row: 62,
  border: 1,
  icon: 22,
  smallIcon: 16,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.35 } as const;

export const durationsMs = { dialog: 180, reveal: 700 } as const;
