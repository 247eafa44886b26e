import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { DiagramSurface } from './DiagramSurface';
import { Shapes } from './Shapes';

/**
 * A decorative drawing, centered on the diagram's gradient.
 * @param {{ shapes: object[], viewBox: string, width: number, height: number, style?: object }} props
 */
export function DiagramTile({ shapes, viewBox, width, height, style }) {
  const { radii } = useTheme();
  return (
    <DiagramSurface aria-hidden style={[{ width, height, borderRadius: radii.sm }, style]}>
      <View>
        <Svg width={width} height={height} viewBox={viewBox}>
          <Shapes shapes={shapes} />
        </Svg>
      </View>
    </DiagramSurface>
  );
}
