export const PALETTE_NAMES = [
  'iron',
  'rainbow',
  'gray',
  'arctic',
  'lava',
] as const;
export type PaletteName = (typeof PALETTE_NAMES)[number];

export interface Palette {
  label: string;
  /**
   * Evenly spaced colours, coldest first, blended linearly in sRGB by the
   * shader and by every scale bar. No colour comes twice, so that each names
   * one temperature.
   */
  stops: string[];
}

export const PALETTES: Record<PaletteName, Palette> = {
  iron: {
    label: 'Iron',
    stops: [
      '#05031a',
      '#2c0a78',
      '#7a0c9a',
      '#b81f86',
      '#de4440',
      '#f2760c',
      '#fbaa04',
      '#ffdc3c',
      '#fffcee',
    ],
  },
  rainbow: {
    label: 'Rainbow',
    stops: [
      '#0c0838',
      '#1236c4',
      '#0896dc',
      '#12be78',
      '#a0d620',
      '#fad216',
      '#f87818',
      '#e6243c',
      '#ffe6e6',
    ],
  },
  gray: {label: 'Gray', stops: ['#000000', '#ffffff']},
  arctic: {
    label: 'Arctic',
    stops: [
      '#040a3c',
      '#0c28b4',
      '#1a6ef0',
      '#3cc8f0',
      '#6e8c8c',
      '#b4641e',
      '#f09610',
      '#ffd232',
      '#fffbe0',
    ],
  },
  lava: {
    label: 'Lava',
    stops: [
      '#020208',
      '#16327d',
      '#0a7887',
      '#5f3c78',
      '#a51e4b',
      '#e62d23',
      '#fa820f',
      '#ffd741',
      '#ffffff',
    ],
  },
};
