import type { ImageProps } from '@expo/ui/swift-ui';
import { getCoverColor } from '@reader/common/src/design/coverColors';
import type { TransferNotice } from '../../services/TransferNotifier';
import { type Colors, darkColors } from '../../ui/tokens';

// The Dynamic Island is always black, so every presentation uses the dark palette.
const { accent, warning, destructive } = darkColors;

interface ActivityStatus {
  text: string;
  symbolName: ImageProps['systemName'];
  color: string;
  /** Whether a percentage or a progress ring replaces the symbol. */
  showsProgress: boolean;
}

/** Everything that the layout draws. ActivityKit limits its JSON to 4 KB. */
export interface ActivityProps {
  bookTitle: string;
  coverColor: string;
  colors: Colors;
  fraction: number;
  percentText: string;
  status: ActivityStatus;
  staleStatus: ActivityStatus;
}

const STATE_STYLES: Record<
  TransferNotice['state'],
  Pick<ActivityStatus, 'symbolName' | 'color'>
> = {
  queued: { symbolName: 'clock', color: warning },
  sending: { symbolName: 'arrow.up.circle', color: accent },
  awaitingConfirm: { symbolName: 'hourglass', color: accent },
  saved: { symbolName: 'checkmark.circle.fill', color: accent },
  failed: { symbolName: 'exclamationmark.triangle.fill', color: destructive },
  cancelled: { symbolName: 'xmark.circle', color: warning },
};

export function createActivityProps(notice: TransferNotice): ActivityProps {
  const { state, fraction } = notice;
  return {
    bookTitle: notice.bookTitle,
    coverColor: getCoverColor(notice.bookId),
    colors: darkColors,
    fraction,
    percentText: `${Math.floor(fraction * 100)}%`,
    status: { ...STATE_STYLES[state], text: notice.statusText, showsProgress: state === 'sending' },
    staleStatus: {
      text: notice.staleText,
      symbolName: 'ellipsis.circle',
      color: warning,
      showsProgress: false,
    },
  };
}
