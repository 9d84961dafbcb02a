import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Android reports the keyboard only after it has moved. */
const PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${PHASE}Show`, () => setIsVisible(true)),
      Keyboard.addListener(`keyboard${PHASE}Hide`, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}
