import { lightColors as colors } from '@yamashiori/app/src/theme/colors';
import { join } from 'node:path';
import sharp from 'sharp';

/** Two peaks, a path up the nearer one, and a bookmark: a shiori in both its senses. */
const MARK = `
    <path d="M420 760 660 400 900 760Z" fill="${colors.progress}"/>
    <path d="M120 760 430 300 740 760Z" fill="${colors.activeTab}"/>
    <path d="M430 300 518 430 468 410 430 456 388 412 342 430Z" fill="${colors.onPrimary}"/>
    <path d="M400 764 500 680 372 606 448 530" fill="none" stroke="${colors.primary}"
        stroke-width="26" stroke-linecap="round" stroke-linejoin="round"/>
    <path d="M690 170H810V370L750 322 690 370Z" fill="${colors.notification}"/>`;

/** Android draws a notification's icon from its alpha channel alone. */
const SILHOUETTE =
    '<path d="M120 760 430 300 581 524 660 400 900 760ZM690 170H810V370L750 322 690 370Z" fill="#fff"/>';

function drawIcon(name: string, scale: number, backgroundColor: string, mark = MARK) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
        <rect width="1024" height="1024" fill="${backgroundColor}"/>
        <g transform="translate(512 530) scale(${scale}) translate(-510 -490)">${mark}</g></svg>`;
    return sharp(Buffer.from(svg))
        .png({ palette: true })
        .toFile(join(__dirname, '../../app/assets', name));
}

void Promise.all([
    drawIcon('icon.png', 1, colors.primary),
    drawIcon('adaptive-icon.png', 0.62, 'none'),
    drawIcon('splash.png', 0.66, 'none'),
    drawIcon('notification-icon.png', 1.2, 'none', SILHOUETTE),
]);
