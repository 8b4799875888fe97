// Pictures drawn for tests, as SVG.

function onFloor(cloth, floor = true) {
  const boards = [0, 1, 2, 3, 4, 5].map(
    board => `<rect x="${board * 100}" width="98" height="800" fill="${board % 2 ? '#d9c3a0' : '#d2b992'}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
    <filter id="cloth"><feTurbulence type="fractalNoise" baseFrequency="0.02 0.006" numOctaves="3"/>
      <feDiffuseLighting surfaceScale="6" diffuseConstant="1.1"><feDistantLight azimuth="200" elevation="55"/></feDiffuseLighting>
      <feComposite in2="SourceGraphic" operator="arithmetic" k1="1"/></filter>
    ${floor ? `<rect width="600" height="800" fill="#8a7353"/>${boards.join('')}` : ''}
    <g filter="url(#cloth)">${cloth}</g></svg>`;
}

/** A T-shirt of the given colour on floorboards, 600 x 800. It spans 60 to 540 across and 150 to 650 down. */
export function tshirtOnFloor(colour = '#c0262d', floor = true) {
  const tshirt = `<path d="M240 150 Q300 175 360 150 L460 185 L540 310 L470 350 L435 300 L440 645 Q300 655 160 645 L165 300 L130 350 L60 310 L140 185Z" fill="${colour}"/>
    <path d="M240 152 Q300 250 360 152 M165 300 L145 186 M435 300 L455 186" fill="none" stroke="#0004" stroke-width="5"/>`;
  return onFloor(tshirt, floor);
}

/** Shaped much like a skirt. */
export const handbagOnFloor = () =>
  onFloor(`<path d="M210 350 C200 130 400 130 390 350" fill="none" stroke="#c0262d" stroke-width="16"/>
    <path d="M130 340 H470 L510 620 Q300 650 90 620Z" fill="#c0262d"/>
    <path d="M130 345 H470 L480 450 Q300 500 120 450Z" fill="#0003" stroke="#0006" stroke-width="3"/>
    <rect x="275" y="450" width="50" height="45" rx="6" fill="#e5c860"/>`);

export const CORNERS = ['red', 'green', 'blue', 'yellow'];

/** Four flat colours, in the reading order of CORNERS. */
export function quarters(width, height) {
  const fills = ['#d02020', '#20a040', '#2040d0', '#f0d020'];
  const parts = fills.map(
    (fill, index) =>
      `<rect x="${(index % 2) * 50}%" y="${Math.floor(index / 2) * 50}%" width="50%" height="50%" fill="${fill}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${parts.join('')}</svg>`;
}

/** As a camera stores it: the pixels turned the other way, and a tag that turns them back. */
export async function cameraJpeg(sharp, svg, orientation) {
  const undo = [0, 1, 2, 3, 4, 5, 8, 7, 6][orientation];
  const tagged = await sharp(Buffer.from(svg)).withMetadata({ orientation: undo }).jpeg({ quality: 95 }).toBuffer();
  const turned = await sharp(tagged).autoOrient().jpeg({ quality: 95 }).toBuffer();
  const gps = { IFD0: { Make: 'Secret camera' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' } };
  return sharp(turned).withExif(gps).withMetadata({ orientation }).jpeg().toBuffer();
}

/** The colour names in the four corners of a stored picture, ignoring any orientation tag. */
export async function cornersOf(sharp, bytes) {
  const data = await sharp(bytes).resize(4, 4, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  return [0, 3, 12, 15].map(pixel => {
    const [red, green, blue] = [...data.subarray(pixel * 3, pixel * 3 + 3)].map(value => value > 128);
    return blue ? 'blue' : red && green ? 'yellow' : red ? 'red' : green ? 'green' : 'black';
  });
}
