import { useTheme } from '../context/ThemeContext';
import { RigThumbnail } from './diagram/RigThumbnail';
import { RigPhoto } from './RigPhoto';

const MIN_PLACEHOLDER_TEXT_WIDTH = 96;

/**
 * The picture of a rig in a list: its first photo, or else its last few components.
 * @param {{ rig: object, photo: object | null, width: number, height: number }} props
 */
export function RigCover({ rig, photo, width, height }) {
  const { radii } = useTheme();
  if (!photo) return <RigThumbnail components={rig.components} width={width} height={height} />;
  return (
    <RigPhoto
      photo={photo}
      isCompact={width < MIN_PLACEHOLDER_TEXT_WIDTH}
      style={{ width, height, borderRadius: radii.sm }}
    />
  );
}
