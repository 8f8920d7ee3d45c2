import {Image, type ImageContentFit, type ImageLoadEventData} from 'expo-image';
import {memo} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {usePhotoSource} from '../lib/hooks/usePhotoSource';
import {createThemedStyles} from '../styles/theme';

export interface PhotoProps {
  photoId: string;
  /** The displayed width in points. It selects the variant to download. */
  displayWidth: number;
  /** Omit for a photo that is decorative, or inside a labelled control. */
  label?: string;
  contentFit?: ImageContentFit;
  onLoad?: (event: ImageLoadEventData) => void;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
}

/** Fades a photo in over a placeholder, from the device's own copy or from the server. */
export const Photo = memo(
  ({
    photoId,
    displayWidth,
    label,
    contentFit = 'cover',
    onLoad,
    style,
  }: PhotoProps) => {
    const styles = useStyles();
    const {source, attemptKey, handleError} = usePhotoSource(
      photoId,
      displayWidth,
    );

    return (
      <View aria-hidden={!label} style={[styles.frame, style]}>
        <Image
          key={attemptKey}
          source={source}
          recyclingKey={photoId}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          // A zoomable photo keeps all its pixels.
          allowDownscaling={Number.isFinite(displayWidth)}
          cachePolicy="memory-disk"
          contentFit={contentFit}
          draggable={false}
          transition={180}
          onLoad={onLoad}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  },
);

const useStyles = createThemedStyles(colors => ({
  frame: {overflow: 'hidden', backgroundColor: colors.surfaceMuted},
}));
