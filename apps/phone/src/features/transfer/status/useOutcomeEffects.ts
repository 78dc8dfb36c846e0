import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../../services/ServicesContext';
import { openSetupGuide } from '../../watches/setup/openSetupGuide';
import { describeTransfer } from './describeTransfer';
import type { TransferDetails } from './TransferDetails';

/** A transfer can end while its screen is still opening. */
const MAX_OUTCOME_AGE_MS = 2_000;

/** Announces, once, a transfer that has just ended. A missing reader opens its setup guide. */
export function useOutcomeEffects(details: TransferDetails): void {
  const { i18n } = useTranslation();
  const { haptics } = useServices();
  const isFocused = useIsFocused();
  const { state, error, finishedAt } = details.transfer;
  const { family } = details.watch;
  const { title } = describeTransfer(details, i18n);
  const handledFinishTimeRef = useRef<string>(null);

  useEffect(() => {
    if (finishedAt === null || finishedAt === handledFinishTimeRef.current) return;
    handledFinishTimeRef.current = finishedAt;
    const isRecent = Date.now() - Date.parse(finishedAt) < MAX_OUTCOME_AGE_MS;
    if (!isRecent || !isFocused || state === 'cancelled') return;
    haptics.playEffect(state === 'saved' ? 'success' : 'error');
    AccessibilityInfo.announceForAccessibility(title);
    if (error === 'readerMissing') openSetupGuide(family);
  }, [haptics, isFocused, state, error, finishedAt, family, title]);
}
