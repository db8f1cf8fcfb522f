import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';
import { FACADE_HEIGHT, FACADE_PATHS } from './facadePaths';

const WIDTH = 390;
const HEIGHT = 116;
const HOUSES = [
  { path: FACADE_PATHS.mansard, x: 0, scale: 1.38, opacity: 0.32 },
  { path: FACADE_PATHS.pointed, x: 58, scale: 1.6, opacity: 0.55 },
  { path: FACADE_PATHS.bell, x: 125, scale: 1.45, opacity: 0.4 },
  { path: FACADE_PATHS.stepped, x: 186, scale: 2, opacity: 1 },
  { path: FACADE_PATHS.pointed, x: 269, scale: 1.38, opacity: 0.5 },
  { path: FACADE_PATHS.bell, x: 327, scale: 1.58, opacity: 0.32 },
];

/** A row of house fronts that fills the available width. */
export function Skyline({ isOnPrimary }: { isOnPrimary?: boolean }) {
  const { colors } = useTheme();
  const fill = isOnPrimary ? colors.onPrimary : colors.info;
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {HOUSES.map(({ path, x, scale, opacity }) => (
          <Path
            key={x}
            d={path}
            fill={fill}
            fillRule="evenodd"
            opacity={opacity}
            transform={`translate(${x} ${HEIGHT - FACADE_HEIGHT * scale}) scale(${scale})`}
          />
        ))}
        {!isOnPrimary && (
          <Rect y={HEIGHT - 2} width={WIDTH} height={2} fill={fill} />
        )}
      </Svg>
    </View>
  );
}
