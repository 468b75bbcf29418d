// Redraws the phones' and the browser's home-screen icons from assets/icon.svg.
import { readFileSync } from 'node:fs';
import { launchChromium } from '../tests/support/browser.js';

const ANDROID_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const icons = [
  { path: 'ios/HydraulicCalculator/Images.xcassets/AppIcon.appiconset/icon-1024.png', size: 1024, radius: 0 },
  ...Object.entries(ANDROID_SIZES).flatMap(([density, size]) => [
    { path: `android/app/src/main/res/mipmap-${density}/ic_launcher.png`, size, radius: 16 },
    { path: `android/app/src/main/res/mipmap-${density}/ic_launcher_round.png`, size, radius: 50 },
  ]),
  { path: 'public/icon-192.png', size: 192, radius: 16 },
  { path: 'public/icon-512.png', size: 512, radius: 16 },
  { path: 'public/icon-maskable-512.png', size: 512, radius: 0 },
  { path: 'public/apple-touch-icon.png', size: 180, radius: 0 },
];

const svg = readFileSync('assets/icon.svg', 'utf8');
const browser = await launchChromium();
const page = await browser.newPage();
for (const { path, size, radius } of icons) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block; border-radius: ${radius}% }</style>${svg}`,
  );
  // The App Store refuses an icon with transparency.
  await page.screenshot({ path, omitBackground: radius > 0 });
}
await browser.close();
