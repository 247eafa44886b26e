import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { createThemedStyles } from '../../context/ThemeContext';
import { DIAGRAM_COLORS } from '../../domain/diagram/palette';

/** Android draws an SVG into a bitmap, so a long diagram continues in the gradient's end color. */
const MAX_GRADIENT_HEIGHT = 900;

/** A rounded view with the diagram's gradient behind its children. Other props go to `View`. */
export function DiagramSurface({ style, children, ...viewProps }) {
  const styles = useStyles();
  const gradientId = useId();
  return (
    <View style={[styles.surface, style]} {...viewProps}>
      <View aria-hidden style={styles.gradient}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={DIAGRAM_COLORS.gradientStart} />
              <Stop offset={1} stopColor={DIAGRAM_COLORS.gradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  surface: { overflow: 'hidden', borderRadius: radii.md, backgroundColor: DIAGRAM_COLORS.gradientEnd },
  gradient: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, maxHeight: MAX_GRADIENT_HEIGHT },
}));
