import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {fitContainer} from 'react-native-zoom-toolkit';

import {AppText} from '../../../components/AppText';
import {Photo} from '../../../components/Photo';
import {Spinner} from '../../../components/Spinner';
import {useAppSelector} from '../../../lib/hooks/store';
import {selectIsServerUnreachable} from '../../../lib/store/syncSlice';
import {spacing} from '../../../styles/tokens';

interface FullSizePhotoProps {
  photoId: string;
}

const PhotoPlaceholder = () => {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsServerUnreachable);

  return (
    <View style={styles.placeholder}>
      {isOffline ? (
        <AppText color="onScrim" align="center">
          {t('works.photos.unavailableOffline')}
        </AppText>
      ) : (
        <Spinner color="onScrim" />
      )}
    </View>
  );
};

/** Has the photo's own proportions, because the gallery limits panning to its child's bounds. */
export const FullSizePhoto = ({photoId}: FullSizePhotoProps) => {
  const {t} = useTranslation();
  const windowSize = useWindowDimensions();
  // Null until the photo has loaded.
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const {width, height} = aspectRatio
    ? fitContainer(aspectRatio, windowSize)
    : windowSize;

  return (
    <View>
      {aspectRatio === null && <PhotoPlaceholder />}
      <Photo
        photoId={photoId}
        label={t('works.photos.photo')}
        displayWidth={Infinity}
        contentFit="contain"
        onLoad={({source}) => setAspectRatio(source.width / source.height)}
        style={[styles.photo, {width, height}]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  placeholder: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: spacing.xxlarge,
  },
  photo: {backgroundColor: 'transparent'},
});
