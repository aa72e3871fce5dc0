/**
 * Guide values from the published tables of FLIR, testo, Omega, Ideal and
 * wenglor. Bare metal has none, because it cannot be measured reliably.
 */
export const EMISSIVITY_PRESETS: [material: string, emissivity: number][] = [
  ['Electrical tape', 0.96],
  ['Paint', 0.93],
  ['PVC, plastic', 0.93],
  ['Rubber', 0.94],
  ['Porcelain', 0.92],
  ['Copper, oxidised', 0.65],
  ['Steel, oxidised', 0.79],
  ['Brick', 0.93],
  ['Concrete', 0.92],
  ['Plaster', 0.91],
  ['Wood', 0.9],
  ['Asphalt, roofing felt', 0.93],
  ['Glass', 0.94],
  ['Water', 0.96],
];

/** Below this, a surface shows more of its surroundings than of itself. */
export const isLowEmissivity = (emissivity: number): boolean =>
  emissivity < 0.6;
