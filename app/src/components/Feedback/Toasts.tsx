import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { size, space } from '../../theme/tokens';
import { useStyles } from '../../theme/useStyles';
import { Notice } from '../Notice/Notice';
import { stylesheet } from './style';

const VISIBLE_MS = { success: 3000, error: 8000 };

export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
    Toast.show({ type, text1: message, visibilityTime: VISIBLE_MS[type] });
    AccessibilityInfo.announceForAccessibility(message);
}

export const hideToast = () => Toast.hide();

function ToastBody({ type, text1, isVisible }: ToastConfigParams<unknown>) {
    const styles = useStyles(stylesheet);
    if (!isVisible || !text1) return null;
    return (
        <View style={styles.toast}>
            {type === 'error' ? (
                <Notice tone="danger" message={text1} />
            ) : (
                <Notice icon="check" message={text1} />
            )}
        </View>
    );
}

const config: ToastConfig = {
    success: (params) => <ToastBody {...params} />,
    error: (params) => <ToastBody {...params} />,
};

/** Shows toasts, among them each failure of work that no screen was waiting for. */
export function Toasts() {
    const { events } = useServices();
    const { explain } = useWording();
    const { top } = useSafeAreaInsets();
    useEffect(() => {
        const show = (problem: unknown) => showToast(explain(problem), 'error');
        events.on('problem', show);
        return () => events.off('problem', show);
    }, [events, explain]);
    return <Toast config={config} topOffset={top + size.square + space.xl} />;
}
