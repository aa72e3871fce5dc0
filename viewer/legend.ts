import type {ExportedImage} from '../core/export/manifest';
import type {Figure} from '../core/thermal/figures';
import {NO_FIGURE} from '../core/thermal/figures';
import {html} from './dom';

/** What a customer needs to be told to read these figures. */
export const explainFigures = (figures: Figure[]): (string | false)[] => [
  figures.some(({name}) => name === 'delta') &&
    'ΔT is SPOT minus REF, before rounding.',
  figures.some(({text}) => text === null) &&
    `It is unknown (${NO_FIGURE}) where both lie beyond the same end of the range.`,
  figures.some(({text}) => text?.includes('≈')) &&
    '≈ marks an approximate reading.',
];

export const explainColours = (image: ExportedImage): string | false =>
  image.scaleMode === 'auto' &&
  image.thermalPngPath !== null &&
  'AUTO scale: the colours are spread over this picture alone, and cannot be compared with another’s.';

export const legend = (sentences: (string | false | null)[]): HTMLElement =>
  html('p', {class: 'legend'}, sentences.filter(Boolean).join(' '));
