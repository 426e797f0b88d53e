// Usage: npm run build:icons
import path from 'node:path';
import { APP_MARK_PATH, APP_MARK_RADIUS } from '@/lib/theme/appMark';
import { themeColors } from '@/lib/theme/colors';
import { launchBrowser } from './preview/launchBrowser';

const OUTPUT_DIRECTORY = 'assets/images';
const colors = themeColors.dark;

// Every image is drawn in a view box of 100 × 100 around the origin, so lengths are percentages of its width.
const BALL_GRADIENT = `
  <radialGradient id="ball" cx="0.34" cy="0.26" r="0.85">
    <stop offset="0" stop-color="#ECFF85" />
    <stop offset="0.5" stop-color="${colors.accent}" />
    <stop offset="1" stop-color="#A5CB17" />
  </radialGradient>`;

const COURT_BACKGROUND = `
  <linearGradient id="court" x2="0.6" y2="1">
    <stop offset="0" stop-color="#17395A" />
    <stop offset="1" stop-color="${colors.background}" />
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" fill="url(#court)" />
  <path d="M-80 43H80M-80 55H80M-80 -43H80M-80 -55H80" transform="rotate(-38)"
    stroke="${colors.secondaryAccent}" stroke-opacity="0.3" stroke-width="1.6" />`;

function drawMark(diameter: number, fill: string): string {
  return `<path d="${APP_MARK_PATH}" fill="${fill}" transform="scale(${diameter / (2 * APP_MARK_RADIUS)})" />`;
}

function drawBall(diameter: number): string {
  const seams = `<circle r="${diameter / 2 - 0.2}" fill="${colors.background}" />`;
  return BALL_GRADIENT + seams + drawMark(diameter, 'url(#ball)');
}

/** Android shows the central 72 of 108 dp of an adaptive layer; the safe zone is a circle of 66 dp (61%). */
const ADAPTIVE_DIAMETER = 48;

const IMAGES = [
  // The App Store rejects an alpha channel and applies the corner mask itself.
  { name: 'icon', size: 1024, isOpaque: true, svg: COURT_BACKGROUND + drawBall(72) },
  { name: 'adaptive-icon', size: 1024, isOpaque: false, svg: drawBall(ADAPTIVE_DIAMETER) },
  // Android uses only the alpha channel of the monochrome and notification icons.
  { name: 'monochrome-icon', size: 1024, isOpaque: false, svg: drawMark(ADAPTIVE_DIAMETER, 'white') },
  { name: 'notification-icon', size: 96, isOpaque: false, svg: drawMark(90, 'white') },
  // Android 12 and later crop the splash image to a circle.
  { name: 'splash-icon', size: 1024, isOpaque: false, svg: drawBall(66) },
];

async function buildIcons(): Promise<void> {
  const browser = await launchBrowser();
  for (const { name, size, isOpaque, svg } of IMAGES) {
    const filePath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">${svg}</svg>`);
    await page.screenshot({ path: filePath, omitBackground: !isOpaque });
    console.log(filePath);
  }
  await browser.close();
}

void buildIcons();
