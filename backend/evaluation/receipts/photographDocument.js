import sharp from "sharp";

const PHOTO_WIDTH = 1200;
const PHOTO_HEIGHT = 1600;

/** Draws the conditions of one handheld photo. */
export function chooseConditions(random) {
  return {
    tiltDegrees: random.between(-12, 12),
    shearDegrees: random.between(-4, 4),
    frameShare: random.between(0.65, 0.92),
    shadowOpacity: random.between(0.15, 0.55),
    shadowDegrees: random.between(0, 360),
    blurSigma: random.between(0.5, 1.5),
    noiseSeed: random.integer(1, 9999),
    inkColor: random.pick(["#111", "#333", "#555"]),
    paperColor: random.pick(["#fff", "#f2eee2", "#dfe3e8"]),
    tableColor: random.pick(["#6b4a2f", "#26282b", "#b9b4aa", "#8a9a8f"]),
  };
}

/**
 * Renders a JPEG of the document lying on a grained table, with tilt, a shadow's edge and blur.
 *
 * @param {{shapes: string, width: number, height: number}} document The result of `renderDocument`.
 */
export function photographDocument({ shapes, width, height }, conditions) {
  const scale = conditions.frameShare * Math.min(PHOTO_WIDTH / width, PHOTO_HEIGHT / height);
  const center = `translate(${PHOTO_WIDTH / 2} ${PHOTO_HEIGHT / 2})`;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}">
      <filter id="grain">
        <feTurbulence type="fractalNoise" baseFrequency="0.01 0.12" seed="${conditions.noiseSeed}"/>
      </filter>
      <linearGradient id="shadow">
        <stop offset="0" stop-opacity="0"/>
        <stop offset="0.04" stop-opacity="${conditions.shadowOpacity}"/>
      </linearGradient>
      <rect width="100%" height="100%" fill="${conditions.tableColor}"/>
      <rect width="100%" height="100%" filter="url(#grain)" opacity="0.4"/>
      <g color="${conditions.inkColor}" transform="${center} rotate(${conditions.tiltDegrees})
          skewX(${conditions.shearDegrees}) scale(${scale}) translate(${-width / 2} ${-height / 2})">
        <rect width="${width}" height="${height}" fill="${conditions.paperColor}"/>${shapes}
      </g>
      <rect y="${-PHOTO_HEIGHT}" width="${PHOTO_HEIGHT}" height="${PHOTO_HEIGHT * 2}" fill="url(#shadow)"
        transform="${center} rotate(${conditions.shadowDegrees})"/>
    </svg>`;
  return sharp(Buffer.from(svg)).blur(conditions.blurSigma).jpeg({ quality: 70 }).toBuffer();
}
