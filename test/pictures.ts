// Draws microscope-like pictures, so that tests and screenshots need nobody's photographs.
import sharp from "sharp";

const STAINS = [
  { field: "#f6ecd2", cell: "#e9c877", wall: "#a9772a", nucleus: "#7a4a12" },
  { field: "#fbe9f1", cell: "#f0b3d1", wall: "#b9588f", nucleus: "#4d2a85" },
  { field: "#eaf6e2", cell: "#a9d68b", wall: "#3f7d37", nucleus: "#24531f" },
  { field: "#e9f1fb", cell: "#aac8ee", wall: "#3f69b3", nucleus: "#1d2f78" },
  { field: "#050b14", cell: "#0b3b2c", wall: "#35e08c", nucleus: "#4f8dff" },
];

/** Numbers in [0, 1) that repeat for a seed. */
export function seededRandom(seed: number) {
  let state = Math.imul(seed + 1, 0x9e3779b1) || 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}

/** Stained cells in an eyepiece's round field. Finish with `.jpeg().toBuffer()` or the like. */
export function drawSlide({ seed = 1, width = 1200, height = 900 } = {}) {
  const random = seededRandom(seed);
  const stain = STAINS[seed % STAINS.length];
  const across = 60 + random() * 130;
  const down = 44 + random() * 24;
  const rounding = random() < 0.5 ? 14 : down / 2;
  let cells = "";
  for (let y = -200; y < 1100; y += down) {
    for (let x = -200 - random() * across, w = 0; x < 1400; x += w) {
      w = across * (0.75 + random() * 0.5);
      cells += `<rect x="${x}" y="${y + random() * 4}" width="${w - 4}" height="${down - 4}"
        rx="${rounding}" fill="${stain.cell}" fill-opacity="${0.35 + random() * 0.6}"
        stroke="${stain.wall}" stroke-width="3"/>
        <circle cx="${x + w * (0.25 + random() * 0.5)}" cy="${y + down * (0.35 + random() * 0.3)}"
        r="${5 + random() * 5}" fill="${stain.nucleus}" opacity="0.8"/>`;
    }
  }
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 1200 900" preserveAspectRatio="xMidYMid slice">
    <clipPath id="field"><circle cx="600" cy="450" r="440"/></clipPath>
    <rect width="1200" height="900" fill="#0a0a0c"/>
    <g clip-path="url(#field)"><rect width="1200" height="900" fill="${stain.field}"/>
    <g transform="rotate(${random() * 90 - 45} 600 450)">${cells}</g></g></svg>`;
  return sharp(Buffer.from(svg)).removeAlpha();
}
