import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

// Out-of-focus highlights, as [x, y, radius].
const HIGHLIGHTS = [
  [64, 196, 46],
  [132, 150, 26],
  [318, 228, 60],
  [40, 566, 64],
  [346, 540, 34],
  [280, 622, 48],
];

/** A blurred aisle, drawn in place of the camera's picture. */
export function ShelfBackdrop({ isTorchOn }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <RadialGradient id="shelf-light" cx="50%" cy="42%" r="75%">
          <Stop offset="0" stopColor={isTorchOn ? '#A8957F' : '#6B5A4C'} />
          <Stop offset="1" stopColor="#271F1B" />
        </RadialGradient>
        <RadialGradient id="shelf-highlight">
          <Stop offset="0.6" stopColor="#FFD9A8" stopOpacity="0.07" />
          <Stop offset="1" stopColor="#FFD9A8" stopOpacity="0" />
        </RadialGradient>
      </Defs>
      <Rect width="390" height="844" fill="url(#shelf-light)" />
      {HIGHLIGHTS.map(([x, y, radius]) => (
        <Circle key={x} cx={x} cy={y} r={radius} fill="url(#shelf-highlight)" />
      ))}
    </Svg>
  );
}
