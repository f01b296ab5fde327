import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** The value as it was when the keyboard came up, so that nothing above a field pushes it away. */
export function useHeldWhileTyping<Value extends object>(value: Value): Value {
    const [held, setHeld] = useState<Value | null>(null);
    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener('keyboardDidShow', () => setHeld((first) => first ?? value)),
            Keyboard.addListener('keyboardDidHide', () => setHeld(null)),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, [value]);
    return held ?? value;
}
