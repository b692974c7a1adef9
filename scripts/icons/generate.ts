import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { mark, markOnDisc, sky, solidMark, svgOf } from './drawings';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/MuhasabahDiary/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const draw = (
  name: string,
  pixels: number,
  drawing: string,
  { opaque = false } = {},
) => {
  const file = path.join(__dirname, '../..', `${name}.png`);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  const picture = sharp(Buffer.from(svgOf(drawing, pixels)));
  return (opaque ? picture.removeAlpha() : picture).toFile(file);
};

for (const [density, scale] of Object.entries(DENSITIES)) {
  const mipmap = `${ANDROID}/mipmap-${density}`;
  const drawable = `${ANDROID}/drawable-${density}`;
  draw(`${mipmap}/ic_launcher`, 48 * scale, markOnDisc(46));
  // A launcher shows only the middle two thirds of an adaptive icon.
  draw(`${mipmap}/ic_launcher_foreground`, 108 * scale, mark(25));
  draw(`${drawable}/ic_notification`, 24 * scale, solidMark(46));
  draw(`${drawable}/splash_mark`, 288 * scale, markOnDisc(25));
}

for (const scale of [2, 3]) {
  draw(
    `${IOS}/SplashMark.imageset/mark@${scale}x`,
    144 * scale,
    markOnDisc(50),
  );
}

// The App Store refuses an alpha channel, and Google Play asks for one.
const STORE_ICON = sky(50) + mark(37);
draw(`${IOS}/AppIcon.appiconset/icon`, 1024, STORE_ICON, { opaque: true });
draw('assets/play-store-icon', 512, STORE_ICON);
