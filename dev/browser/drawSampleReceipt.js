const WIDTH = 900;
const HEIGHT = 1200;
const LINE_HEIGHT = 72;

export function drawSampleReceipt() {
  const lines = [
    "SAMPLE HARDWARE",
    new Date().toLocaleDateString("en-US"),
    "",
    "Furnace filter   24.99",
    "Caulk             8.49",
    "",
    "Subtotal         33.48",
    "Tax               2.68",
    "TOTAL           $36.16",
    "",
    "Thank you",
  ];
  const canvas = Object.assign(document.createElement("canvas"), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext("2d");
  context.fillStyle = "#D9C7AE";
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = "#FFFFFF";
  context.fillRect(110, 90, WIDTH - 220, HEIGHT - 180);
  context.fillStyle = "#222222";
  context.font = "42px monospace";
  context.textAlign = "center";
  lines.forEach((line, index) => context.fillText(line, WIDTH / 2, 240 + index * LINE_HEIGHT));
  return { uri: canvas.toDataURL("image/jpeg"), width: WIDTH, height: HEIGHT };
}
