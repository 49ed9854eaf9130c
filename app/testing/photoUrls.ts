function drawPhoto(wallColor: string, shapes: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1200" viewBox="0 0 100 100"><rect width="100" height="100" fill="${wallColor}"/><rect y="76" width="100" height="24" fill="#7A6655"/>${shapes}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

function drawBox(x: number, y: number): string {
  return `<g transform="translate(${x} ${y})"><rect width="36" height="30" rx="2" fill="#C8905A"/><rect x="14" width="8" height="11" fill="#EBD0A6"/><rect x="5" y="22" width="9" height="3" fill="#8F5F30"/></g>`;
}

function drawNewspaper(index: number): string {
  const fill = index % 2 === 0 ? '#FFFFFF' : '#DCE5DE';
  return `<rect x="${17 + (index % 3) * 2}" y="${40 + index * 9}" width="62" height="8" rx="3" fill="${fill}"/>`;
}

const twine = '<rect x="47" y="39" width="5" height="45" fill="#C96A3B"/>';

/** Drawn photos of newspapers and of boxes. */
export const photoUrls = [
  drawPhoto('#9FB3A8', [0, 1, 2, 3, 4].map(drawNewspaper).join('') + twine),
  drawPhoto('#D9CCB8', drawBox(12, 54) + drawBox(51, 54) + drawBox(31, 23)),
];
