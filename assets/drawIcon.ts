// Draws the app's icon for both platforms: `npx tsx assets/drawIcon.ts`.
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {loadSkia} from '../hosts/node/skia';

/** Android's canvas. A launcher shows the middle 72 of it, as iOS is given. */
const CANVAS = 108;
const SHOWN = 72;
const IOS_PIXELS = 1024;

const disc = (x: number, y: number, radius: number): string =>
  `M${x - radius},${y}a${radius},${radius} 0 1,0 ${2 * radius},0a${radius},${radius} 0 1,0 ${-2 * radius},0z`;

/** A hot spot's isotherms in the iron palette, inside a viewfinder's corners. */
const CORNERS =
  'M31,31h12v3h-9v9h-3z M77,31v12h-3v-9h-9v-3z M77,77h-12v-3h9v-9h3z M31,77v-12h3v9h9v3z';
const SHAPES = [
  {color: '#5b1a9e', outline: disc(54, 54, 18)},
  {color: '#cc2a6e', outline: disc(55, 53, 14)},
  {color: '#f7801a', outline: disc(56, 52, 10)},
  {color: '#ffd83d', outline: disc(56.5, 51.5, 6.5)},
  {color: '#ffffff', outline: disc(57, 51, 3)},
  {color: '#ffffff', outline: CORNERS},
];

/** In one colour, the isotherms alternate. */
const MONOCHROME = [
  {color: '#ffffff', outline: SHAPES.map(shape => shape.outline).join(' ')},
];

const vector = (shapes: typeof SHAPES): string =>
  [
    '<!-- Written by assets/drawIcon.ts. -->',
    `<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="${CANVAS}dp" android:height="${CANVAS}dp" android:viewportWidth="${CANVAS}" android:viewportHeight="${CANVAS}">`,
    ...shapes.map(
      ({color, outline}) =>
        `    <path android:fillColor="${color}" android:fillType="evenOdd" android:pathData="${outline}" />`,
    ),
    '</vector>\n',
  ].join('\n');

/** The App Store refuses an icon with an alpha channel, so the image is opaque. */
const png = async (): Promise<Uint8Array> => {
  const {Skia, AlphaType, ColorType} = await loadSkia();
  const surface = Skia.Surface.Make(IOS_PIXELS, IOS_PIXELS)!;
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('black'));
  canvas.scale(IOS_PIXELS / SHOWN, IOS_PIXELS / SHOWN);
  canvas.translate((SHOWN - CANVAS) / 2, (SHOWN - CANVAS) / 2);
  for (const {color, outline} of SHAPES) {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(color));
    canvas.drawPath(Skia.Path.MakeFromSVGString(outline)!, paint);
  }
  const info = {
    width: IOS_PIXELS,
    height: IOS_PIXELS,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Opaque,
  };
  const pixels = surface.makeImageSnapshot().readPixels(0, 0, info);
  const data = Skia.Data.fromBytes(pixels as Uint8Array);
  return Skia.Image.MakeImage(info, data, IOS_PIXELS * 4)!.encodeToBytes();
};

const write = (file: string, content: string | Uint8Array) =>
  writeFileSync(path.join(__dirname, '..', file), content);

const DRAWABLES = 'android/app/src/main/res/drawable';
write(`${DRAWABLES}/ic_launcher_foreground.xml`, vector(SHAPES));
write(`${DRAWABLES}/ic_launcher_monochrome.xml`, vector(MONOCHROME));
void png().then(bytes =>
  write(
    'ios/ThermalInspection/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    bytes,
  ),
);
