import {byId} from './dom';

/** Letter, the shorter paper, less paper.css's margins and a little to spare. */
const PAGE_HEIGHT_PX = (243 / 25.4) * 96;

/** Ways to print long notes, the gentlest first. paper.css defines each. */
const FITS = [
  'compact',
  'columns',
  'compact columns',
  'run-in',
  'compact run-in',
  'compact run-in small',
  'run-in tiny',
];

/**
 * Gives each entry the first fit under which it takes one page. Only measuring
 * can tell, since 2,000 characters may be 20 lines or 2,000, in any font.
 */
export const fitToPaper = (entries: HTMLElement[]): void => {
  const paper = byId<HTMLStyleElement>('paper');
  paper.media = 'all';
  let tooTall = entries;
  for (const fit of FITS) {
    tooTall = tooTall.filter(entry => entry.offsetHeight > PAGE_HEIGHT_PX);
    tooTall.forEach(entry => (entry.className = fit));
  }
  paper.media = 'print';
};
