export const CHARACTER_PICTURE_SIZE = { width: 800, height: 900 };
export const CHARACTER_EYE_RADIUS = 30;
export const CHARACTER_FUR = [232, 140, 50];

export const CHARACTER_TAPS = {
  eyeR: { x: 320, y: 400 },
  eyeL: { x: 480, y: 400 },
  mouth: { x: 400, y: 535 },
};

/** Returns an SVG of a ginger cartoon cat with pointed ears, in front of blue stripes. */
export function drawCharacter(eyeRadius = CHARACTER_EYE_RADIUS): Buffer {
  const { width, height } = CHARACTER_PICTURE_SIZE;
  const stripes = [60, 220, 380, 540, 700].map(
    (y) => `<rect y="${y}" width="${width}" height="60" fill="#35609a"/>`,
  );
  const eyes = [CHARACTER_TAPS.eyeR, CHARACTER_TAPS.eyeL].map(
    ({ x, y }) =>
      `<circle cx="${x}" cy="${y}" r="${eyeRadius}" fill="#fff"/><circle cx="${x}" cy="${y}" r="${eyeRadius / 2}"/>`,
  );
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="${width}" height="${height}" fill="#8fbce6"/>${stripes.join('')}
    <g fill="rgb(${CHARACTER_FUR})">
      <ellipse cx="400" cy="430" rx="190" ry="175"/><ellipse cx="400" cy="850" rx="170" ry="280"/>
      <path d="M225 370L215 140L370 270ZM575 370L585 140L430 270Z"/>
    </g>${eyes.join('')}
    <path d="M385 465H415L400 485Z" fill="#703030"/>
    <path d="M345 520Q400 550 455 520" fill="none" stroke="#301010" stroke-width="6"/>
  </svg>`);
}
