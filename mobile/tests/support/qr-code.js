import { Resvg } from '@resvg/resvg-js';
import { screen, within } from '@testing-library/react-native';
import decodeQrCode from 'jsqr';
import { Path, Svg } from 'react-native-svg';

const QUIET_ZONE = 16;
const PIXEL_RATIO = 2;

/** Rasterizes the QR code on the screen and returns the text that a scanner reads from it. */
export function scanQrCode() {
  const image = within(screen.getByRole('img', { name: 'QR code of your timetable' }));
  const size = image.UNSAFE_getByType(Svg).props.width + 2 * QUIET_ZONE;
  const { d, stroke, strokeWidth } = image.UNSAFE_getByType(Path).props;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${-QUIET_ZONE} ${-QUIET_ZONE} ${size} ${size}">
      <path d="${d}" stroke="${stroke}" stroke-width="${strokeWidth}" />
    </svg>`;
  const { pixels, width, height } = new Resvg(svg, {
    background: 'white',
    fitTo: { mode: 'width', value: size * PIXEL_RATIO },
    font: { loadSystemFonts: false },
  }).render();
  return decodeQrCode(new Uint8ClampedArray(pixels), width, height).data;
}
