// Flat illustrations in an 800 × 600 view box, standing on the ground line y = 470.

const DARK = '#262b30'
const GLASS = '#bcd9e6'
const STEEL = '#8c969e'

const drawRectangle = (x: number, y: number, width: number, height: number, fill: string, radius = 4): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`

const drawCircle = (x: number, y: number, radius: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`

const drawShape = (path: string, fill: string): string => `<path d="${path}" fill="${fill}"/>`

const drawLine = (path: string, stroke: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`

const drawWheel = (x: number, radius = 46): string =>
  drawCircle(x, 470 - radius, radius, DARK) + drawCircle(x, 470 - radius, radius / 2, '#c9ced3')

const drawWindows = (xPositions: number[], yPositions: number[]): string[] =>
  yPositions.flatMap((y) =>
    xPositions.map((x) => drawRectangle(x - 4, y - 4, 64, 64, '#ffffff') + drawRectangle(x, y, 56, 56, GLASS, 2)),
  )

export const DRAWINGS = {
  van: (colour) => [
    drawShape('M110 200q0-24 24-24h388q26 0 42 24l62 98 52 18q22 8 22 32v72H110z', colour),
    drawShape('M486 208h44l58 92H486z', GLASS),
    drawLine('M468 196v210M290 196v210M430 322h22M486 326h22', '#00000033', 4),
    drawRectangle(102, 396, 606, 30, '#3d444b', 10),
    drawRectangle(668, 332, 30, 20, '#ffe9a8'),
    drawWheel(230),
    drawWheel(590),
  ],
  car: (colour) => [
    drawShape('M110 350q0-26 26-34l58-64q16-16 44-16h196q28 0 50 18l76 62 100 18q36 8 36 44v44H110z', colour),
    drawShape('M222 258h118v58H172zM356 258h82q14 0 26 10l58 48H356z', GLASS),
    drawLine('M348 326v82M366 342h24M226 342h24', '#00000033', 4),
    drawRectangle(660, 350, 34, 18, '#ffe9a8', 8),
    drawWheel(226),
    drawWheel(576),
  ],
  excavator: (colour) => [
    drawLine('M380 330 500 160l130 170', colour, 36),
    drawLine('M400 350l70-120M500 136l96 110', STEEL, 9),
    drawShape('M606 320h56q34 70-30 112h-72q52-44 46-112z', DARK),
    drawRectangle(130, 306, 290, 86, colour, 16),
    drawRectangle(216, 176, 164, 150, DARK, 16),
    drawRectangle(230, 190, 136, 112, GLASS, 8),
    drawRectangle(116, 400, 340, 70, DARK, 35),
    ...[152, 241, 331, 420].map((x) => drawCircle(x, 435, 20, STEEL)),
  ],
  lift: (colour) => [
    drawLine('M280 392l240-64-240-64 240-50M520 392l-240-64 240-64-240-50', '#56606a', 13),
    drawLine('M250 200v-96h300v96M250 152h300M350 104v96M450 104v96', colour, 9),
    drawRectangle(238, 194, 324, 24, colour),
    drawRectangle(232, 386, 336, 58, colour, 10),
    drawWheel(292, 30),
    drawWheel(508, 30),
  ],
  generator: (colour) => [
    drawRectangle(236, 268, 328, 160, '#3d444b', 10),
    drawRectangle(226, 212, 348, 70, colour, 20),
    drawRectangle(376, 194, 48, 22, DARK),
    drawRectangle(412, 302, 130, 92, '#e6e9ec', 8),
    drawCircle(448, 348, 20, '#2f6fb5'),
    drawCircle(506, 348, 20, '#e8b424'),
    drawCircle(320, 348, 56, colour),
    drawCircle(320, 348, 30, DARK),
    drawLine('M236 180h328q36 0 36 36v226H200V216q0-36 36-36zM570 442v22', DARK, 14),
    drawWheel(240, 36),
  ],
  house: (colour) => [
    drawRectangle(500, 120, 44, 100, '#7a5548'),
    drawRectangle(200, 240, 400, 230, colour, 0),
    drawShape('M164 250 400 100l236 150z', '#49525b'),
    ...drawWindows([244, 500], [272, 372]),
    ...drawWindows([372], [272]),
    drawRectangle(364, 360, 72, 110, '#0f766e'),
    drawCircle(148, 426, 44, '#6aa56f'),
    drawCircle(646, 436, 34, '#6aa56f'),
  ],
  apartment: (colour) => [
    drawRectangle(200, 96, 400, 374, colour, 0),
    drawRectangle(186, 80, 428, 22, '#49525b'),
    ...drawWindows([232, 325, 419, 512], [124, 208, 292]),
    ...drawWindows([232, 512], [380]),
    drawRectangle(352, 376, 96, 94, DARK),
    drawLine('M680 470v-90', '#7a5548', 12),
    drawCircle(680, 346, 56, '#6aa56f'),
  ],
  chair: (colour) =>
    [180, 340, 500].flatMap((x) => [
      drawLine(`M${x} 464V176h120v288M${x} 216h120M${x + 40} 216v110M${x + 80} 216v110M${x} 416h120`, colour, 11),
      drawRectangle(x - 12, 324, 144, 28, '#fffaf0', 12),
    ]),
  table: (colour) => [
    drawShape('M190 270h420l26 200H164z', colour),
    drawLine('M270 310l-12 156M400 316v150M530 310l12 156', '#00000018', 6),
    `<ellipse cx="400" cy="270" rx="210" ry="36" fill="#ffffff"/>`,
    drawRectangle(386, 206, 28, 64, GLASS, 10),
    ...[372, 400, 428].map((x, index) => drawCircle(x, 190 - 18 * (index % 2), 20, '#e08aa0')),
  ],
  marquee: (colour) => [
    drawRectangle(110, 290, 580, 180, '#f4f1ea', 0),
    drawShape('M86 300q130-60 184-170 56 84 130 96 74-12 130-96 54 110 184 170z', colour),
    ...[140, 240, 490, 590].map((x) => drawShape(`M${x} 430v-66a35 35 0 0 1 70 0v66z`, GLASS)),
    drawShape('M336 470q50-70 64-160 14 90 64 160z', '#49525b'),
  ],
  speaker: (colour) =>
    [200, 450].flatMap((x) => [
      drawLine(`M${x + 75} 330v80l-60 56M${x + 75} 410l60 56`, STEEL, 9),
      drawRectangle(x, 110, 150, 230, colour, 14),
      drawCircle(x + 75, 258, 54, '#565e66'),
      drawCircle(x + 75, 258, 18, DARK),
      drawCircle(x + 75, 158, 22, '#565e66'),
    ]),
} satisfies Record<string, (colour: string) => string[]>

export type DrawingName = keyof typeof DRAWINGS

export const drawScratches = (): string => drawLine('M330 352l110-22M346 368l116-18M372 380l60-6', '#4a3f38', 4)

/** An identity card that is marked as a specimen. `title` and `holderName` are escaped XML. */
export const drawDocument = (title: string, holderName: string, expiry: string): string[] => [
  drawRectangle(70, 90, 660, 420, '#fdf3f1', 28),
  drawRectangle(110, 200, 180, 230, '#d5dde3', 10),
  drawCircle(200, 290, 48, STEEL),
  drawShape('M124 430q6-80 76-80t76 80z', STEEL),
  `<g font-family="sans-serif" fill="${DARK}">
    <text x="110" y="160" font-size="36" font-weight="bold" fill="#17518f">${title}</text>
    <text x="324" y="250" font-size="32" font-weight="bold">${holderName}</text>
    <text x="324" y="306" font-size="26">Valid until ${expiry}</text>
    <text x="324" y="420" font-size="56" font-weight="bold" fill="#e3c4bf">SPECIMEN</text>
  </g>`,
]
