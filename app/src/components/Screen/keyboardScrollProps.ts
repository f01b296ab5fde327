import { Platform, type ScrollViewProps } from 'react-native';

/** iOS has no Back button to dismiss the keyboard, so dragging a page does. */
export const KEYBOARD_SCROLL_PROPS = {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
} satisfies ScrollViewProps;
