import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../shared/ui';

export function Logo() {
  const { primary, onPrimary } = useTheme().colors;
  return (
    <Svg width={52} height={52} viewBox="0 0 64 64">
      <Rect
        x={1}
        y={1}
        width={62}
        height={62}
        rx={15}
        fill="none"
        stroke={onPrimary}
        strokeOpacity={0.4}
        strokeWidth={2}
      />
      <Path
        d="M17 53V29h4v-6h4v-6h4v-6h6v6h4v6h4v6h4v24Z"
        fill={onPrimary}
        stroke={onPrimary}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Circle cx={32} cy={25} r={2.6} fill={primary} />
      <Path
        d="m25 41 5 5 9.5-10.5"
        fill="none"
        stroke={primary}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
