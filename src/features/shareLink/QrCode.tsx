import { create as createQrCode } from 'qrcode';
import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

/** Draws a square of one unit for each dark module. */
function createQrPath(text: string): { path: string; moduleCount: number } {
  const { size, data } = createQrCode(text).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  return { path: squares.join(''), moduleCount: size };
}

/** Has no quiet zone, so its parent must surround it with a light margin. */
export function QrCode({ text, size, color }: { text: string; size: number; color: string }) {
  const { path, moduleCount } = useMemo(() => createQrPath(text), [text]);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
      <Path d={path} fill={color} />
    </Svg>
  );
}
