import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { DIAGRAM_COLORS } from '../domain/diagram/palette';

const { accent, gradientEnd, gradientStart, orange, sky, steel, water, white } = DIAGRAM_COLORS;

/**
 * A decorative picture of a float and a hook.
 * @param {{ size?: number }} props
 */
export function FloatIllustration({ size = 200 }) {
  const id = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Defs>
          <ClipPath id={`${id}-clip`}>
            <Circle cx={100} cy={100} r={100} />
          </ClipPath>
          <LinearGradient id={`${id}-water`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={gradientStart} />
            <Stop offset={1} stopColor={gradientEnd} />
          </LinearGradient>
        </Defs>
        <G clipPath={`url(#${id}-clip)`}>
          <Rect width={200} height={80} fill={sky} />
          <Path d="M0 66 q17 10 34 2 t33 -2 t33 2 t33 -2 t33 0 t34 2 V200 H0Z" fill={`url(#${id}-water)`} />
          <Path d="M100 0 V30" stroke={gradientStart} strokeWidth={1.5} />
          <Path d="M100 90 V129" stroke={accent} strokeWidth={1.5} />
          <Path d="M100 29 V42" stroke={orange} strokeWidth={6} strokeLinecap="round" />
          <Path d="M100 38 C118 39 118 58 114 66 H86 C82 58 82 39 100 38Z" fill={orange} />
          <Path d="M86 66 H114 C111 79 105 89 100 96 C95 89 89 79 86 66Z" fill={white} />
          <Circle cx={100} cy={133} r={4} fill={water} stroke={steel} strokeWidth={2.2} />
          <Path
            d="M100 137 V164 A10.5 10.5 0 0 1 79 164 V153 l6 7"
            fill="none"
            stroke={steel}
            strokeWidth={3.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <G fill="none" stroke={accent} strokeOpacity={0.6} strokeWidth={1.4}>
            <Circle cx={52} cy={112} r={3.5} />
            <Circle cx={142} cy={120} r={5} />
            <Circle cx={152} cy={102} r={3} />
          </G>
        </G>
      </Svg>
    </View>
  );
}
