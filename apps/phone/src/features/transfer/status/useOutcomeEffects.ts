import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../../services/ServicesContext';
import { openSetupGuide } from '../../watches/setup/openSetupGuide';
import { describeTransfer } from './describeTransfer';
import type { TransferDetails } from './TransferDetails';

/** Announces a transfer that ends while it is on screen. A missing reader opens its setup guide. */
export function useOutcomeEffects(details: TransferDetails): void {
  const { i18n } = useTranslation();
  const { haptics } = useServices();
  const isFocused = useIsFocused();
  const { state, error, finishedAt } = details.transfer;
  const { family } = details.watch;
  const { title } = describeTransfer(details, i18n);
  const handledFinishTimeRef = useRef(finishedAt);

  useEffect(() => {
    if (handledFinishTimeRef.current === finishedAt) return;
    handledFinishTimeRef.current = finishedAt;
    if (!isFocused || (state !== 'saved' && state !== 'failed')) return;
    haptics.playEffect(state === 'saved' ? 'success' : 'error');
    AccessibilityInfo.announceForAccessibility(title);
    if (error === 'readerMissing') openSetupGuide(family);
  }, [haptics, isFocused, state, error, finishedAt, family, title]);
}
