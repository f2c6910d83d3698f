// Draws the PNGs in assets/ from the mark's shapes. Run it with `npx tsx scripts/draw-icons.ts`.
import { chromium } from '@playwright/test';
import path from 'node:path';

import { chromiumPath } from './chromium';
import { MARK } from '../src/components/brand/markShapes';
import { PALETTES } from '../src/constants/colors';

interface IconFile {
  name: string;
  pixels: number;
  /** The pocket's size, where 1 is as in the app's mark. */
  scale: number;
  ground: 'square' | 'rounded' | 'none';
}

/** Android launchers may crop an adaptive icon to a circle of 66 in 108. */
const ADAPTIVE_SCALE = 0.68;

const ICONS: IconFile[] = [
  { name: 'icon', pixels: 1024, scale: 1, ground: 'square' },
  { name: 'adaptive-icon', pixels: 1024, scale: ADAPTIVE_SCALE, ground: 'none' },
  { name: 'monochrome-icon', pixels: 1024, scale: ADAPTIVE_SCALE, ground: 'none' },
  { name: 'splash-icon', pixels: 1024, scale: 1, ground: 'rounded' },
  { name: 'notification-icon', pixels: 96, scale: 1.4, ground: 'none' },
  { name: 'favicon', pixels: 48, scale: 1.15, ground: 'rounded' },
];

/** The keyhole and the thread are cut out, since Android tints some icons by their outline alone. */
function drawIcon({ pixels, scale, ground }: IconFile): string {
  const { primary, onPrimary } = PALETTES.light;
  return `
    <svg width="${pixels}" height="${pixels}" viewBox="0 0 ${MARK.size} ${MARK.size}">
      <mask id="cuts">
        <rect width="100%" height="100%" fill="white" />
        <path d="${MARK.keyhole}" fill="black" />
        <g fill="none" stroke="black" stroke-width="${MARK.threadWidth}" stroke-linecap="round">
          <path d="${MARK.hem}" />
          <path d="${MARK.stitches}" stroke-dasharray="${MARK.stitchPattern}" />
        </g>
      </mask>
      <rect width="100%" height="100%" fill="${ground === 'none' ? 'none' : primary}"
        rx="${ground === 'rounded' ? MARK.cornerRadius : 0}" />
      <path d="${MARK.pocket}" fill="${onPrimary}" mask="url(#cuts)"
        transform="scale(${scale})" transform-origin="center" />
    </svg>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setContent(drawIcon(icon));
      await page.locator('svg').screenshot({
        path: path.join(__dirname, '..', 'assets', `${icon.name}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void main();
