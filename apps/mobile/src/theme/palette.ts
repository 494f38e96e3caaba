/** The colours that carry a status. A word always goes with one. */
export type Tone = 'grey' | 'amber' | 'blue' | 'green' | 'purple' | 'red';

const dark = {
  page: '#080a0f',
  bar: '#0c0f18',
  raised: '#11162a',
  card: '#7c92c40d',
  hairline: '#7c92c429',
  wash: '#e2e8f414',
  scrim: '#000000a6',
  input: '#080a0f',
  inputEdge: '#5c6a8a',
  text: '#e2e8f4',
  secondary: '#8a98b8',
  faint: '#7f8cab',
  accent: '#5b8aff',
  onAccent: '#080a0f',
  grey: '#9aa6c0',
  amber: '#f3d27d',
  blue: '#82b1ff',
  green: '#4fd6a4',
  purple: '#c0a3ff',
  red: '#ff8a8a',
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;

const light: Palette = {
  page: '#f4f6fb',
  bar: '#eaeef7',
  raised: '#dde4f2',
  card: '#344a820f',
  hairline: '#344a822e',
  wash: '#171d2e14',
  scrim: '#171d2e73',
  input: '#ffffff',
  inputEdge: '#737f9b',
  text: '#171d2e',
  secondary: '#4d5a78',
  faint: '#566380',
  accent: '#2451c7',
  onAccent: '#ffffff',
  grey: '#4d5a78',
  amber: '#7a5600',
  blue: '#1a56b8',
  green: '#0b6844',
  purple: '#6a3bc0',
  red: '#b0231f',
};

export const palettes = { light, dark };

/** A fill of an opaque colour, faint enough for text of that colour to stay readable on it. */
export function tint(color: string): string {
  // Amber dark enough to read on white thins to grey, so its fill is a brighter amber.
  return color === light.amber ? '#ffc24d33' : `${color}1a`;
}
