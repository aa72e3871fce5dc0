import type {Damage, ExportedImage, Manifest} from '../core/export/manifest';
import {fileNumber} from '../core/export/manifest';
import type {Child} from './dom';
import {html} from './dom';

const isAmong = (images: ExportedImage[], {number}: Damage): boolean =>
  images.some(image => image.number === number);

/** The damaged images whose record is lost, so that no filter can judge them. */
export const lostImages = ({images, damaged}: Manifest): Damage[] =>
  damaged.filter(damage => !isAmong(images, damage));

/** Names all damage but that of the images which the filter left out. */
export const damageNotice = (
  {images, damaged}: Manifest,
  listed: ExportedImage[],
): Child => {
  const lines = damaged
    .filter(damage => isAmong(listed, damage) || !isAmong(images, damage))
    .map(damage =>
      html('p', {}, `Image ${fileNumber(damage)}: ${damage.problem}.`),
    );
  const title = html('strong', {}, 'Damaged or missing');
  return lines.length > 0 && html('div', {class: 'warning'}, title, ...lines);
};

export const incompleteNotice = (
  {damaged}: Manifest,
  {number}: ExportedImage,
): HTMLElement[] =>
  damaged
    .filter(damage => damage.number === number)
    .map(({problem}) =>
      html('p', {class: 'warning'}, `This image is incomplete: ${problem}.`),
    );
