import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { darkColors, lightColors } from '../src/theme/colors';

const LOGO_PATH = 'scripts/logo.svg';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Rotorvia/Images.xcassets';

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const IOS_ICON_SIZE = 1024;
/** LaunchScreen.storyboard declares the same size. */
const SPLASH_LOGO_SIZE = 112;

/** Sizes are in points. */
interface Icon {
  filePath: string;
  svg: string;
  canvasSize: number;
  /** The size of the logo's tile. One larger than the canvas is cropped. */
  logoSize?: number;
  scale?: number;
  /** Makes the image opaque, as the App Store requires of the main icon. */
  background?: string;
}

function listAndroidIcons(logoSvg: string, markSvg: string): Icon[] {
  return Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => {
    const mipmapDirectory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
    const drawableDirectory = `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}`;
    const icons: Icon[] = [
      {
        filePath: `${mipmapDirectory}/ic_launcher.png`,
        svg: logoSvg,
        canvasSize: 48,
        logoSize: 44,
      },
      {
        // Also the monochrome layer. A launcher shows the middle 72 points.
        filePath: `${mipmapDirectory}/ic_launcher_foreground.png`,
        svg: markSvg,
        canvasSize: 108,
        logoSize: 72,
      },
      {
        filePath: `${drawableDirectory}/ic_notification.png`,
        svg: markSvg,
        canvasSize: 24,
        logoSize: 32,
      },
      {
        filePath: `${drawableDirectory}/bootsplash_logo.png`,
        svg: logoSvg,
        canvasSize: 288,
        logoSize: SPLASH_LOGO_SIZE,
      },
    ];
    return icons.map((icon) => ({ ...icon, scale }));
  });
}

function listIosIcons(logoSvg: string, markSvg: string): Icon[] {
  // Xcode derives the smaller sizes, and iOS rounds the corners.
  const appIcon = { svg: markSvg, canvasSize: IOS_ICON_SIZE };
  const appIconPath = `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon`;
  return [
    { ...appIcon, filePath: `${appIconPath}.png`, background: lightColors.primary },
    { ...appIcon, filePath: `${appIconPath}-tinted.png`, background: 'black' },
    {
      ...appIcon,
      filePath: `${appIconPath}-dark.png`,
      svg: markSvg.replaceAll(lightColors.onPrimary, darkColors.primary),
    },
    ...IOS_SCALES.map((scale) => ({
      filePath: `${IOS_ASSET_DIRECTORY}/SplashLogo.imageset/SplashLogo@${scale}x.png`,
      svg: logoSvg,
      canvasSize: SPLASH_LOGO_SIZE,
      scale,
    })),
  ];
}

async function writeIcon(icon: Icon): Promise<void> {
  const { filePath, svg, canvasSize, logoSize = canvasSize, scale = 1, background } = icon;
  const margin = (canvasSize - logoSize) / 2;
  const pixelSize = canvasSize * scale;
  const placedLogo = svg.replace(
    '<svg ',
    `<svg x="${margin}" y="${margin}" width="${logoSize}" height="${logoSize}" `,
  );
  const canvas = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
    viewBox="0 0 ${canvasSize} ${canvasSize}">${placedLogo}</svg>`;

  await mkdir(path.dirname(filePath), { recursive: true });
  await sharp(Buffer.from(canvas))
    .flatten(background === undefined ? false : { background })
    .png({ compressionLevel: 9 })
    .toFile(filePath);
}

async function generateIcons(): Promise<void> {
  const logoSvg = await readFile(LOGO_PATH, 'utf8');
  // The mark is the logo without its tile.
  const markSvg = logoSvg.replace(/<rect [^>]*\/>/, '');
  const icons = [...listAndroidIcons(logoSvg, markSvg), ...listIosIcons(logoSvg, markSvg)];
  await Promise.all(icons.map(writeIcon));
  console.log(`Wrote ${icons.length} images.`);
}

void generateIcons();
