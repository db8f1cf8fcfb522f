import type { Property } from '@giebel/core';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { pickByHash } from '../pickByHash';
import { Tinted } from '../primitives/Tinted';
import { useTheme } from '../theme/ThemeProvider';
import { STATUS_TONES } from '../theme/tokens';
import { FACADE_PATHS } from './facadePaths';

const { stepped, pointed, bell, mansard } = FACADE_PATHS;

interface PropertyImageProps {
  property: Pick<Property, 'id' | 'status' | 'imageUrl'>;
  size: number;
}

/** The facade stays visible while the photo loads, and when there is none or it fails. */
export function PropertyImage({
  property: { id, status, imageUrl },
  size,
}: PropertyImageProps) {
  const tone = STATUS_TONES[status];
  const { fill } = useTheme().tones[tone];
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <Tinted
      aria-hidden
      tone={tone}
      className="overflow-hidden rounded-xl"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox="-15 -6 70 70">
        <Path
          d={pickByHash([stepped, pointed, bell, mansard], id)}
          fill={fill}
          fillRule="evenodd"
        />
      </Svg>
      {imageUrl !== null && imageUrl !== failedUrl && (
        <Image
          testID="property-photo"
          source={{ uri: imageUrl }}
          resizeMethod="resize"
          onError={() => setFailedUrl(imageUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Tinted>
  );
}
