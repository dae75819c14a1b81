// Draws the app's icons as SVG and renders them to assets/*.png. Run with `npx tsx scripts/generate-icons.ts`.
import { chromium } from '@playwright/test';
import { join } from 'node:path';
import { getChromiumLaunchOptions } from './chromium';

interface Palette {
  background: string;
  frontCard: string;
}

interface Icon {
  fileName: string;
  pixelSize: number;
  /** SVG elements in a 100 by 100 view box whose origin is its centre. */
  content: string;
}

const LIGHT: Palette = { background: '#DCEFE9', frontCard: '#0C4039' };
const DARK: Palette = { background: '#173A34', frontCard: '#1F8573' };
const AMBER = '#FFD37D';
const ASSETS_DIRECTORY = join(__dirname, '../assets');

const FRONT_TRANSFORM = 'translate(-8 -2.5) rotate(-7)';
const BACK_TRANSFORM = 'translate(7 3) rotate(11)';

function drawCard(transform: string, attributes: string): string {
  return `<rect x="-25" y="-30" width="50" height="60" rx="11" transform="${transform}" ${attributes} />`;
}

/** A check mark above two lines of text. */
function drawCardFace(checkColor: string, lineColor: string): string {
  return `<g transform="${FRONT_TRANSFORM}" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-11.5 -10.5 l7.5 7.5 l15 -15" stroke="${checkColor}" stroke-width="6" />
    <path d="M-12.5 9 h25 M-12.5 18 h15" stroke="${lineColor}" stroke-width="4.5" />
  </g>`;
}

function drawCards({ frontCard }: Palette, scale: number): string {
  return `<g transform="scale(${scale})">
    ${drawCard(BACK_TRANSFORM, `fill="${AMBER}"`)}
    ${drawCard(FRONT_TRANSFORM, `fill="${frontCard}"`)}
    ${drawCardFace(AMBER, 'white')}
  </g>`;
}

/** Android uses only the alpha channel of this image, so a gap separates the cards. */
function drawSilhouette(scale: number): string {
  return `<mask id="cards"><g transform="scale(${scale})">
      ${drawCard(BACK_TRANSFORM, 'fill="white"')}
      ${drawCard(FRONT_TRANSFORM, 'stroke="black" stroke-width="8"')}
      ${drawCard(FRONT_TRANSFORM, 'fill="white"')}
      ${drawCardFace('black', 'black')}
    </g></mask>
    <rect x="-50" y="-50" width="100" height="100" fill="white" mask="url(#cards)" />`;
}

function drawSquareIcon(palette: Palette): string {
  return `<rect x="-50" y="-50" width="100" height="100" fill="${palette.background}" />${drawCards(palette, 1)}`;
}

function drawSplash(palette: Palette): string {
  return `<circle r="50" fill="${palette.background}" />${drawCards(palette, 1)}`;
}

// An adaptive icon's safe zone is a circle of 66 dp in a 108 dp layer.
const ADAPTIVE_SCALE = 0.6;

const ICONS: Icon[] = [
  { fileName: 'icon.png', pixelSize: 1024, content: drawSquareIcon(LIGHT) },
  // iOS draws the background of a dark icon.
  { fileName: 'icon-dark.png', pixelSize: 1024, content: drawCards(DARK, 1) },
  { fileName: 'adaptive-icon.png', pixelSize: 1024, content: drawCards(LIGHT, ADAPTIVE_SCALE) },
  { fileName: 'monochrome-icon.png', pixelSize: 1024, content: drawSilhouette(ADAPTIVE_SCALE) },
  { fileName: 'notification-icon.png', pixelSize: 96, content: drawSilhouette(1.22) },
  { fileName: 'splash.png', pixelSize: 1024, content: drawSplash(LIGHT) },
  { fileName: 'splash-dark.png', pixelSize: 1024, content: drawSplash(DARK) },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const { fileName, pixelSize, content } of ICONS) {
      await page.setViewportSize({ width: pixelSize, height: pixelSize });
      await page.setContent(
        `<body style="margin: 0"><svg viewBox="-50 -50 100 100" style="display: block">${content}</svg></body>`,
      );
      await page.screenshot({ path: join(ASSETS_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
