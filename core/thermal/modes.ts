export const IMAGE_MODES = ['thermal', 'msx', 'visual'] as const;
export type ImageMode = (typeof IMAGE_MODES)[number];

export const MODE_LABELS: Record<ImageMode, string> = {
  thermal: 'Thermal',
  msx: 'MSX',
  visual: 'Visual',
};
