import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

const ELEMENTS = { circle: Circle, ellipse: Ellipse, g: G, path: Path, rect: Rect };

/**
 * Renders shape data inside an `Svg`.
 * @param {{ shapes: import('../../domain/diagram/shapes').Shape[] }} props
 */
export function Shapes({ shapes }) {
  return shapes.map(({ element, attributes, children }, index) => {
    const Element = ELEMENTS[element];
    return (
      <Element key={index} {...attributes}>
        {children && <Shapes shapes={children} />}
      </Element>
    );
  });
}
