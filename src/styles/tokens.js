export const spacing = { xs: 4, sm: 8, gap: 12, md: 16, gutter: 18, lg: 24, xl: 32 };

export const radii = { hero: 28, card: 26, control: 20, tile: 15, pill: 999 };

export const sizes = { touchTarget: 44, compactButton: 48, button: 56, input: 60 };
