// Draws the app icon and splash image into assets/. Uses the server's copy of sharp.
const { createRequire } = require("node:module");
const path = require("node:path");

const sharp = createRequire(path.join(__dirname, "../backend/package.json"))("sharp");

const ROUND_STROKE = 'fill="none" stroke-linecap="round" stroke-linejoin="round"';
const BACKGROUND = `
  <linearGradient id="hero" x2="1" y2="1">
    <stop stop-color="#8B5CF6"/><stop offset="1" stop-color="#5B21B6"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#hero)"/>`;

/** A house with a check mark cut out of it, scaled around the center of a 100-unit square. */
function drawMark({ scale, roofColor = "#F9A8D4" }) {
  return `
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <mask id="check">
        <rect width="100" height="100" fill="white"/>
        <path d="m38 59 9 9 16-19" stroke="black" stroke-width="7" ${ROUND_STROKE}/>
      </mask>
      <path d="M22 42 50 18l28 24v35a7 7 0 0 1-7 7H29a7 7 0 0 1-7-7Z" fill="white" mask="url(#check)"/>
      <path d="M13 48 50 17l37 31" stroke="${roofColor}" stroke-width="8" ${ROUND_STROKE}/>
    </g>`;
}

// Android masks adaptive icons and splash images to a central circle, hence their smaller scale.
const IMAGES = [
  { name: "icon", size: 1024, content: BACKGROUND + drawMark({ scale: 0.85 }), isOpaque: true },
  { name: "adaptive-icon", size: 1024, content: drawMark({ scale: 0.58 }) },
  { name: "monochrome-icon", size: 1024, content: drawMark({ scale: 0.58, roofColor: "white" }) },
  { name: "notification-icon", size: 96, content: drawMark({ scale: 1.1, roofColor: "white" }) },
  { name: "splash", size: 1024, content: drawMark({ scale: 0.9 }) },
];

function writeImage({ name, size, content, isOpaque = false }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`;
  return sharp(Buffer.from(svg))
    .flatten(isOpaque)
    .toFile(path.join(__dirname, `../assets/${name}.png`));
}

IMAGES.forEach(writeImage);
