// The artwork is centered on the origin. A view box of `span` units shows more or less of the same scene.

const DEFINITIONS = `
  <linearGradient id="sky" gradientUnits="userSpaceOnUse" x1="0" y1="-54" x2="0" y2="20">
    <stop offset="0" stop-color="#171B38"/>
    <stop offset="0.34" stop-color="#352A52"/>
    <stop offset="0.6" stop-color="#6C3C5A"/>
    <stop offset="0.82" stop-color="#C96F58"/>
    <stop offset="1" stop-color="#F2A95A"/>
  </linearGradient>
  <radialGradient id="glow">
    <stop offset="0.3" stop-color="#F7BC4A" stop-opacity="0.95"/>
    <stop offset="0.6" stop-color="#F2A15F" stop-opacity="0.35"/>
    <stop offset="1" stop-color="#F2A15F" stop-opacity="0"/>
  </radialGradient>
  <linearGradient id="ground" gradientUnits="userSpaceOnUse" x1="0" y1="22" x2="0" y2="60">
    <stop offset="0" stop-color="#452A45"/>
    <stop offset="1" stop-color="#1A1326"/>
  </linearGradient>`;

const HORIZON = `
  <rect x="-80" y="-80" width="160" height="102" fill="url(#sky)"/>
  <circle cy="10" r="52" fill="url(#glow)"/>
  <circle cy="10" r="22" fill="#FFEFC2"/>
  <path d="M-80 20C-66 18-54 10-38 11S-14 20 4 19S34 9 52 10S72 15 80 16V80H-80Z" fill="#7A4558"/>
  <path d="M-80 32C-60 34-46 23-26 24S6 34 26 32S62 23 80 27V80H-80Z" fill="url(#ground)"/>`;

const SUN_GLYPH = `
  <path d="M-21 13A21 21 0 0 1 21 13Z" fill="#FFF"/>
  <path d="M0-19V-29M-23-10L-30-17M23-10L30-17M-32 10H-41M32 10H41M-41 26H41"
    stroke="#FFF" stroke-width="7" stroke-linecap="round"/>`;

function createSvg(span: number, content: string): string {
  const viewBox = [-span / 2, -span / 2, span, span].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"><defs>${DEFINITIONS}</defs>${content}</svg>`;
}

/** An opaque square, for platforms that apply their own mask. */
export function drawHorizon(span: number): string {
  return createSvg(span, HORIZON);
}

/** `cornerRadius` is a percentage of the width. */
export function drawRoundedHorizon(cornerRadius: number): string {
  const clipPath = `<clipPath id="shape"><rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}"/></clipPath>`;
  return createSvg(100, `${clipPath}<g clip-path="url(#shape)">${HORIZON}</g>`);
}

/** White on transparent, for icons that Android tints. */
export function drawSunGlyph(span: number): string {
  return createSvg(span, SUN_GLYPH);
}
