import { formatCents } from "@homestamp/domain/money";
import sharp from "sharp";

const WIDTH = 600;
const HEIGHT = 800;
const TABLE_COLORS = ["#B08968", "#8D99AE", "#A3B18A", "#9C89B8"];

function escapeXml(text) {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
}

function drawLine(y, label, amount, fontWeight = "normal") {
  return `<g font-weight="${fontWeight}">
    <text x="130" y="${y}">${escapeXml(label)}</text>
    <text x="470" y="${y}" text-anchor="end">${amount}</text>
  </g>`;
}

function drawBarcode(seed) {
  const bars = Array.from({ length: 30 }, (_, index) => {
    const barWidth = 2 + ((seed + index * index) % 3) * 2;
    return `<rect x="${165 + index * 9}" y="570" width="${barWidth}" height="60"/>`;
  });
  return bars.join("");
}

/** Draws a receipt lying on a table, as a JPEG buffer. Its color and tilt vary with the cost. */
export function drawReceipt({ vendor, date, description, costCents }) {
  const [year, month, day] = date.split("-");
  const amount = formatCents(costCents);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="${TABLE_COLORS[costCents % TABLE_COLORS.length]}"/>
    <g transform="rotate(${(costCents % 7) - 3} 300 400)" font-family="monospace" font-size="18" fill="#2B2B2B">
      <rect x="108" y="78" width="400" height="660" opacity="0.25"/>
      <rect x="100" y="70" width="400" height="660" fill="#FDFCF7"/>
      <g text-anchor="middle">
        <text x="300" y="145" font-size="22" font-weight="bold">${escapeXml(vendor.toUpperCase())}</text>
        <text x="300" y="180">Portland, OR 97214</text>
        <text x="300" y="210">${month}/${day}/${year}</text>
        <text x="300" y="680">SAMPLE RECEIPT</text>
      </g>
      <path d="M130 250H470M130 350H470M130 530H470" stroke="#2B2B2B" stroke-dasharray="6 6"/>
      ${drawLine(305, description.slice(0, 20), amount)}
      ${drawLine(395, "Subtotal", amount)}
      ${drawLine(430, "Tax", formatCents(0))}
      ${drawLine(485, "TOTAL", amount, "bold")}
      ${drawBarcode(costCents)}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 80 }).toBuffer();
}
