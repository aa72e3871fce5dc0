// Stands in for skiaPainter where the picture does not matter: on the CPU the
// real shader takes half a second an image. Its "PNG" is the style, as JSON.
import {TINY_JPEG} from '../../camera/testing/scene';

export const render = jest.fn((_subject, style) => ({
  png: () => new Uint8Array(Buffer.from(JSON.stringify(style))),
  jpeg: () => TINY_JPEG,
  dispose: jest.fn(),
}));

export const createPainter = () => ({render, dispose: () => {}});
