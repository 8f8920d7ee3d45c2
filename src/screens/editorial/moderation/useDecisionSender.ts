import without from 'lodash/without';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {moderationApi} from '../../../lib/api/moderationApi';
import {useAppDispatch} from '../../../lib/hooks/store';
import {useErrorMessage} from '../../../lib/hooks/useErrorMessage';
import {useToast} from '../../../lib/hooks/useToast';
import {UNTRACKED} from '../../../lib/services/requests';

const ENDPOINTS = {
  dismiss: moderationApi.endpoints.dismissFlags,
  hide: moderationApi.endpoints.hideProject,
  unhide: moderationApi.endpoints.unhideProject,
};

export interface Decision {
  action: keyof typeof ENDPOINTS;
  project: {id: string; title: string};
}

interface DecisionSender {
  /** The projects whose request is in flight. */
  busyProjectIds: string[];
  /** Shows the outcome in a toast. */
  sendDecision: (decision: Decision) => Promise<void>;
}

export const useDecisionSender = (): DecisionSender => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [busyProjectIds, setBusyProjectIds] = useState<string[]>([]);

  const sendDecision = async ({action, project}: Decision) => {
    setBusyProjectIds(ids => [...ids, project.id]);
    const {error} = await dispatch(
      ENDPOINTS[action].initiate({projectId: project.id}, UNTRACKED),
    );
    setBusyProjectIds(ids => without(ids, project.id));
    showToast(error ? getErrorMessage(error) : t(`moderation.${action}.done`));
  };

  return {busyProjectIds, sendDecision};
};
