import { palettes, tint } from './palette';

/** Paints colours (#rrggbb or #rrggbbaa) one over another, and gives the channels that show. */
function paint(...layers) {
  return layers.reduce(
    (below, color) => {
      const [r, g, b, alpha = 1] = color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
      return [r, g, b].map((channel, i) => channel * alpha + below[i] * (1 - alpha));
    },
    [0, 0, 0],
  );
}

function luminance(channels) {
  const [r, g, b] = channels.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(color, ground) {
  const pair = [luminance(paint(color)), luminance(paint(...ground))];
  return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);
}

const TONES = ['accent', 'grey', 'amber', 'blue', 'green', 'purple', 'red'];

test('black on white measures 21, as WCAG defines it', () => {
  expect(contrast('#000000', ['#ffffff'])).toBeCloseTo(21);
});

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  const { page, bar, raised, card, input } = palette;
  const surfaces = [[page], [bar], [page, card], [bar, card]];

  test.each(['text', 'secondary', 'faint', ...TONES])('keeps %s readable everywhere', (name) => {
    for (const ground of [...surfaces, [raised], [input]]) {
      expect(contrast(palette[name], ground)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(TONES)('keeps %s and secondary text readable on a tint of it', (name) => {
    for (const surface of surfaces) {
      const ground = [...surface, tint(palette[name])];
      expect(contrast(palette[name], ground)).toBeGreaterThanOrEqual(4.5);
      expect(contrast(palette.secondary, ground)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(TONES)('keeps a label readable on a button or chip filled with %s', (name) => {
    expect(contrast(palette.onAccent, [palette[name]])).toBeGreaterThanOrEqual(4.5);
  });

  test('keeps the edge of an input visible', () => {
    for (const ground of surfaces) {
      expect(contrast(palette.inputEdge, ground)).toBeGreaterThanOrEqual(3);
    }
  });
});
