import {outputOf} from '../../core/export/testing/exports';

const MM_PER_INCH = 25.4;
const WORD =
  /<word xMin="(.*?)" yMin="(.*?)" xMax="(.*?)" yMax="(.*?)">(.*?)</g;

/** Each page's text, and its words with their places in points. */
export const readPdf = file => {
  const texts = outputOf('pdftotext', '-raw', file, '-').split('\f');
  const boxes = outputOf('pdftotext', '-bbox', file, '-').split('<page ');
  return boxes.slice(1).map((page, i) => ({
    text: texts[i],
    width: Number(/width="(.*?)"/.exec(page)[1]),
    words: [...page.matchAll(WORD)].map(
      ([, left, top, right, bottom, text]) => ({
        text,
        left: Number(left),
        top: Number(top),
        right: Number(right),
        height: bottom - top,
      }),
    ),
  }));
};

/** The index of each picture's page, and its width as printed. */
export const picturesIn = file =>
  outputOf('pdfimages', '-list', file)
    .split('\n')
    .map(line => line.trim().split(/\s+/))
    .filter(columns => columns[2] === 'image')
    .map(columns => ({
      page: columns[0] - 1,
      widthMm: (columns[3] / columns[12]) * MM_PER_INCH,
    }));
