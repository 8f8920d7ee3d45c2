import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Gallery, type GalleryRefType} from 'react-native-zoom-toolkit';

import {Badge} from '../../../components/Badge';
import {IconButton} from '../../../components/IconButton';
import {useAppSelector} from '../../../lib/hooks/store';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {joinDetails} from '../../../lib/i18n/formatters';
import {selectDiaryEntry} from '../../../lib/store/diarySelectors';
import type {RootScreenProps} from '../../../navigation/types';
import {createThemedStyles} from '../../../styles/theme';
import {sizes, spacing} from '../../../styles/tokens';
import {CoverButton} from './CoverButton';
import {FullSizePhoto} from './FullSizePhoto';
import {usePullToClose} from './usePullToClose';

const renderPhoto = (photoId: string) => <FullSizePhoto photoId={photoId} />;

export const PhotoViewerScreen = ({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDay} = useFormatters();
  const insets = useSafeAreaInsets();
  const handleVerticalPull = usePullToClose();
  const {photoIds, initialIndex = 0, coverProjectId} = route.params;
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const photoId = photoIds[index];
  const hasSeveralPhotos = photoIds.length > 1;

  const ownSteps = useAppSelector(state =>
    coverProjectId ? selectDiaryEntry(state, coverProjectId)?.steps : undefined,
  );
  const photoStep = ownSteps?.find(step =>
    step.photoIds.some(id => id === photoId),
  );
  const caption = joinDetails([
    photoStep && formatDay(photoStep.date),
    hasSeveralPhotos &&
      t('works.photos.position', {position: index + 1, total: photoIds.length}),
  ]);

  const showPhoto = (newIndex: number) => {
    galleryRef.current?.setIndex(newIndex);
    setIndex(newIndex);
  };

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Gallery
        ref={galleryRef}
        data={photoIds}
        keyExtractor={id => id}
        renderItem={renderPhoto}
        initialIndex={initialIndex}
        windowSize={3}
        gap={spacing.large}
        onIndexChange={setIndex}
        onVerticalPull={handleVerticalPull}
      />
      <View style={[styles.bar, {top: insets.top + spacing.small}]}>
        <IconButton
          icon={faXmark}
          color="onScrim"
          label={t('common.close')}
          onPress={navigation.goBack}
          style={styles.button}
        />
        {caption ? (
          <Badge label={caption} color="onScrim" backgroundColor="scrim" />
        ) : null}
      </View>
      {hasSeveralPhotos && (
        <View style={[styles.bar, {bottom: insets.bottom + spacing.large}]}>
          <IconButton
            icon={faChevronLeft}
            color="onScrim"
            label={t('works.photos.previous')}
            isDisabled={index === 0}
            onPress={() => showPhoto(index - 1)}
            style={styles.button}
          />
          {coverProjectId && photoId && (
            <CoverButton projectId={coverProjectId} photoId={photoId} />
          )}
          <IconButton
            icon={faChevronRight}
            color="onScrim"
            label={t('works.photos.next')}
            isDisabled={index === photoIds.length - 1}
            onPress={() => showPhoto(index + 1)}
            style={styles.button}
          />
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.viewerBackground},
  bar: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  button: {backgroundColor: colors.scrim},
}));
