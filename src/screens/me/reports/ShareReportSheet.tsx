import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {FieldError} from '../../../components/Field';
import {Sheet} from '../../../components/Sheet';
import type {ReportResponse} from '../../../lib/api/generated';
import {useAppSelector} from '../../../lib/hooks/store';
import type {SheetController} from '../../../lib/hooks/useSheet';
import {usePlatform} from '../../../lib/platform/PlatformContext';
import {selectUser} from '../../../lib/store/sessionSlice';
import {createThemedStyles} from '../../../styles/theme';
import {radii, spacing} from '../../../styles/tokens';
import {ReportHero} from './ReportHero';
import {ReportStats} from './ReportStats';
import {useReportTexts} from './useReportTexts';

interface ShareReportSheetProps {
  controller: SheetController;
  report: ReportResponse;
}

/** Shows the exact image before it is shared, because the summary can name a private project. */
export const ShareReportSheet = ({
  controller,
  report,
}: ShareReportSheetProps) => {
  const {t} = useTranslation();
  const {formatWeekRange} = useReportTexts();
  const {sharing} = usePlatform();
  const styles = useStyles();
  const nickname = useAppSelector(selectUser)?.nickname;
  const imageRef = useRef<View>(null);
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  const handleShare = async () => {
    setStatus('sharing');
    try {
      await sharing.shareViewAsImage(
        imageRef,
        `purlbook-${report.weekStart}.png`,
      );
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  };

  const footer = (
    <>
      {status === 'failed' && (
        <FieldError message={t('reports.share.failed')} />
      )}
      <Button
        label={t('reports.share.confirm')}
        icon={faArrowUpFromBracket}
        isLoading={status === 'sharing'}
        onPress={handleShare}
      />
    </>
  );

  return (
    <Sheet
      controller={controller}
      title={t('reports.share.title')}
      footer={footer}>
      {/* Only the frame is rounded, so the image has no transparent corners. */}
      <View style={styles.frame}>
        <View ref={imageRef} collapsable={false} style={styles.image}>
          <View style={styles.header}>
            <AppText variant="cardTitle" color="primary">
              {t('common.appName')}
            </AppText>
            <AppText variant="label" color="textMuted">
              {formatWeekRange(report.weekStart)}
            </AppText>
          </View>
          <ReportHero
            report={report}
            caption={t('reports.share.characterIntro', {nickname})}
            characterSize={180}
          />
          <ReportStats totals={report} />
        </View>
      </View>
    </Sheet>
  );
};

const useStyles = createThemedStyles(colors => ({
  frame: {overflow: 'hidden', borderRadius: radii.photo},
  image: {
    gap: spacing.medium,
    padding: spacing.large,
    backgroundColor: colors.surfaceTinted,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
