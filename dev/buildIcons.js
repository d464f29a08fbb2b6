// Renders the app's icons from frontend/assets/mark.svg. Usage: node dev/buildIcons.js
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const BACKGROUND = '#0033A0';
const ICON_SIZE = 1024;

/** Android masks an adaptive icon down to its central two thirds. */
const ADAPTIVE_MARGIN = 172;

const getAssetPath = (name) =>
  fileURLToPath(new URL(`../frontend/assets/${name}`, import.meta.url));
const renderMark = (size) => sharp(getAssetPath('mark.svg')).resize(size);

await renderMark(ICON_SIZE).flatten({ background: BACKGROUND }).toFile(getAssetPath('icon.png'));
await renderMark(96).flatten({ background: BACKGROUND }).toFile(getAssetPath('favicon.png'));
await renderMark(ICON_SIZE - 2 * ADAPTIVE_MARGIN)
  .extend({
    top: ADAPTIVE_MARGIN,
    right: ADAPTIVE_MARGIN,
    bottom: ADAPTIVE_MARGIN,
    left: ADAPTIVE_MARGIN,
    background: '#0000',
  })
  .toFile(getAssetPath('adaptive-icon.png'));
