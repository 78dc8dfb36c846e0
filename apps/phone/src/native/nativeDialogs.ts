import { Alert, type AlertButton } from 'react-native';
import type { DialogService } from '../services/DialogService';

export const nativeDialogs: DialogService = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      const confirmStyle = isDestructive ? 'destructive' : 'default';
      const buttons: AlertButton[] = [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: confirmStyle, onPress: () => resolve(true) },
      ];
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
    }),
};
