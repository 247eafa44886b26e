import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { DIAGRAM_COLORS } from '../../domain/diagram/palette';

const { accent, baitfish, brass, gradientEnd, gradientStart, ink, lead, orange, sky, steel, water, white } =
  DIAGRAM_COLORS;

const FISH_PATH = 'M0 0C14 -15 44 -15 62 -3L78 -13Q73 0 78 13L62 3C44 15 14 15 0 0ZM30 -10L44 -19L48 -9Z';

/** A decorative scene of a float rig in a lake. It covers its parent, and is cropped from the top. */
export function WaterIllustration() {
  const gradientId = useId();
  const { isDark } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 420" preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={gradientStart} />
            <Stop offset={1} stopColor={gradientEnd} />
          </LinearGradient>
        </Defs>
        <Path d="M0 0H390V220H0Z" fill={isDark ? ink : sky} />
        <Circle cx={96} cy={138} r={24} fill={isDark ? baitfish : white} />
        <Path d="M0 168Q50 132 112 162T236 158T390 140V220H0Z" fill={isDark ? water : accent} fillOpacity={0.55} />
        <Path d="M0 186q32 14 65 2t65 -2t65 2t65 -2t65 0t65 2V420H0Z" fill={`url(#${gradientId})`} />
        <G transform="translate(56 250) scale(-0.5 0.5)" fill={accent} fillOpacity={0.22}>
          <Path d={FISH_PATH} />
          <Path d={FISH_PATH} transform="translate(-110 -44)" />
          <Path d={FISH_PATH} transform="translate(-150 30)" />
        </G>
        <Path d="M292 0V142" stroke={isDark ? accent : gradientStart} strokeWidth={1.5} />
        <Path d="M292 214V298" stroke={accent} strokeWidth={1.5} />
        <Path d="M292 136V154" stroke={orange} strokeWidth={7} strokeLinecap="round" />
        <Path d="M292 149C315 150 315 174 310 185H274C269 174 269 150 292 149Z" fill={orange} />
        <Path d="M274 185H310C306 202 298 215 292 224C286 215 278 202 274 185Z" fill={white} />
        <Circle cx={292} cy={250} r={5} fill={lead} />
        <Circle cx={292} cy={270} r={3.5} fill={brass} />
        <G fill="none" stroke={steel} strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={292} cy={302} r={4.5} strokeWidth={2.4} />
          <Path d="M292 307V340A13 13 0 0 0 318 340V326l-7 9" strokeWidth={3.6} />
        </G>
        <G fill="none" stroke={accent} strokeOpacity={0.6} strokeWidth={1.4}>
          <Circle cx={344} cy={266} r={6} />
          <Circle cx={356} cy={242} r={3.5} />
          <Circle cx={236} cy={232} r={4} />
        </G>
      </Svg>
    </View>
  );
}
