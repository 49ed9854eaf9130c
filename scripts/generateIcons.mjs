// Renders every launcher icon and splash image from assets/logo.svg.
import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const LOGO_PATH = 'assets/logo.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Tarazu/Images.xcassets';
const BRAND_COLOR = '#146C43';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const SPLASH_LOGO_SIZE = 156;

/** `size` and `logoSize` are in density-independent units. */
async function writeImage(outputPath, { size, logoSize, scale, background }) {
  const sizePx = size * scale;
  const logo = await sharp(LOGO_PATH, { density: 288 })
    .resize(Math.round(logoSize * scale))
    .toBuffer();
  const shapes = {
    none: '',
    circle: `<circle cx="50%" cy="50%" r="46%" fill="${BRAND_COLOR}"/>`,
    square: `<rect width="100%" height="100%" fill="${BRAND_COLOR}"/>`,
  };
  const canvas = `<svg width="${sizePx}" height="${sizePx}">${shapes[background]}</svg>`;
  const image = sharp(Buffer.from(canvas)).composite([{ input: logo }]);
  if (background === 'square') {
    // The App Store rejects an icon with an alpha channel.
    image.removeAlpha();
  }
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  // Android 7 has no adaptive icons.
  await writeImage(`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`, {
    size: 48,
    logoSize: 32,
    scale,
    background: 'circle',
  });
  // The logo fits the 66 dp safe zone. Its alpha channel is the monochrome layer too.
  await writeImage(
    `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
    { size: 108, logoSize: 54, scale, background: 'none' },
  );
  // Android 12 crops the splash image to a circle of 192 dp.
  await writeImage(`${ANDROID_RESOURCES}/drawable-${density}/splash_logo.png`, {
    size: 288,
    logoSize: SPLASH_LOGO_SIZE,
    scale,
    background: 'none',
  });
}

await writeImage(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, {
  size: 1024,
  logoSize: 780,
  scale: 1,
  background: 'square',
});
// iOS draws its own background behind the dark variant.
await writeImage(`${IOS_ASSETS}/AppIcon.appiconset/icon-dark.png`, {
  size: 1024,
  logoSize: 780,
  scale: 1,
  background: 'none',
});
for (const scale of [2, 3]) {
  await writeImage(`${IOS_ASSETS}/SplashLogo.imageset/logo@${scale}x.png`, {
    size: SPLASH_LOGO_SIZE,
    logoSize: SPLASH_LOGO_SIZE,
    scale,
    background: 'none',
  });
}
