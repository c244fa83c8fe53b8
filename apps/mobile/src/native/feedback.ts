import { toast } from 'burnt';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import type { Toast } from '../services.ts';

const OPTIONS_BY_KIND = {
  success: { preset: 'done', haptic: 'success', duration: 2 },
  error: { preset: 'error', haptic: 'error', duration: 5 },
  info: { preset: 'none', haptic: 'none', duration: 3 },
} as const;

export function showToast({ title, message, kind }: Toast): void {
  const fullText = message ? `${title}. ${message}` : title;
  // Android's system toast shows the title only, and announces itself.
  void toast({ ...OPTIONS_BY_KIND[kind], title: Platform.OS === 'android' ? fullText : title, message });
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(fullText);
}

export function playHaptic(kind: 'selection' | 'success'): void {
  void (kind === 'selection'
    ? Haptics.selectionAsync()
    : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
}
