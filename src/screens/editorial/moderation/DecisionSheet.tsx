import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from '../../../components/ConfirmSheet';
import type {PayloadSheetController} from '../../../lib/hooks/useSheet';
import type {Decision} from './useDecisionSender';

interface DecisionSheetProps {
  controller: PayloadSheetController<Decision>;
  onConfirm: (decision: Decision) => void;
}

export const DecisionSheet = ({controller, onConfirm}: DecisionSheetProps) => {
  const {t} = useTranslation();
  if (!controller.payload) {
    return null;
  }

  const {action, project} = controller.payload;
  return (
    <ConfirmSheet
      controller={controller}
      title={t(`moderation.${action}.title`, {title: project.title})}
      message={t(`moderation.${action}.message`)}
      confirmLabel={t(`moderation.${action}.confirm`)}
      isDestructive={action === 'hide'}
      onConfirm={() => onConfirm({action, project})}
    />
  );
};
