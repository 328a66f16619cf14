import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { FixedArea } from './large-text';
import { Notice } from './notice';
import { FLOATING_SHADOW, radii, spacing } from './theme';
import type { Tone } from './tone';

const VISIBLE_MS = { info: 4000, success: 3000, error: 8000 };

export function showToast(message: string, type: keyof typeof VISIBLE_MS = 'info'): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBLE_MS[type] });
}

export function hideToast(): void {
  Toast.hide();
}

function renderToast(tone: Tone, { text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  if (!isVisible) return null;
  return (
    <View style={styles.toast}>
      <FixedArea>
        <Notice tone={tone} title={text1} isAnnounced />
      </FixedArea>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  info: (params) => renderToast('info', params),
  success: (params) => renderToast('success', params),
  error: (params) => renderToast('warning', params),
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: { width: '92%', borderRadius: radii.md, boxShadow: FLOATING_SHADOW },
});
