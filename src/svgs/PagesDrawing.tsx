import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '@/theme';

type Props = { backdropColor: string };

export function PagesDrawing({ backdropColor }: Props) {
  const colors = useColors();
  const pageProps = {
    width: 66,
    height: 86,
    rx: 9,
    fill: colors.surface,
    stroke: colors.border,
    strokeWidth: 1.5,
  };
  return (
    <Svg width={160} height={136} viewBox="0 0 160 136">
      <Circle cx={80} cy={66} r={62} fill={backdropColor} />
      <Rect {...pageProps} x={38} y={26} transform="rotate(-10 71 69)" />
      <Rect {...pageProps} x={50} y={22} />
      <Path d="M62 40h24" stroke={colors.primary} strokeWidth={5} strokeLinecap="round" />
      <Path
        d="M62 55h42M62 66h42M70 77h34M70 88h20"
        stroke={colors.border}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
