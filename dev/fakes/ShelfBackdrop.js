import Svg, { Defs, Ellipse, RadialGradient, Rect, Stop } from 'react-native-svg';

const PACKAGE_COLORS = ['#C9773B', '#7E9B5B', '#B5483A', '#D9B45B', '#5B84A3'];
const SHELF_HEIGHTS = [130, 330, 530, 730];
const PACKAGE_OFFSETS = [20, 110, 195, 285, 375];

/** An out-of-focus shelf, drawn in place of the camera's picture. */
export function ShelfBackdrop({ isTorchOn }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <RadialGradient id="shelf-light" cx="50%" cy="42%" r="75%">
          <Stop offset="0" stopColor={isTorchOn ? '#A8957F' : '#66564A'} />
          <Stop offset="1" stopColor="#241D19" />
        </RadialGradient>
        {PACKAGE_COLORS.map((color, index) => (
          <RadialGradient key={color} id={`shelf-package-${index}`}>
            <Stop offset="0" stopColor={color} stopOpacity="0.18" />
            <Stop offset="0.55" stopColor={color} stopOpacity="0.11" />
            <Stop offset="1" stopColor={color} stopOpacity="0" />
          </RadialGradient>
        ))}
      </Defs>
      <Rect width="390" height="844" fill="url(#shelf-light)" />
      {SHELF_HEIGHTS.flatMap((y, shelfIndex) =>
        PACKAGE_OFFSETS.map((x, packageIndex) => (
          <Ellipse
            key={`${x}-${y}`}
            cx={x + (shelfIndex % 2) * 30}
            cy={y}
            rx="72"
            ry="125"
            fill={`url(#shelf-package-${(shelfIndex * 2 + packageIndex) % PACKAGE_COLORS.length})`}
          />
        )),
      )}
    </Svg>
  );
}
