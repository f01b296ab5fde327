import {
    createContext,
    use,
    useEffect,
    useRef,
    type ComponentRef,
    type PropsWithChildren,
} from 'react';
import { ScrollView } from 'react-native';
import RawSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '../../providers/WordingProvider';
import { space } from '../../theme/tokens';
import { useStyles } from '../../theme/useStyles';
import { IconButton } from '../Button/IconButton';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { enqueueSheet } from './presentationQueue';
import { stylesheet } from './style';

export interface SheetProps {
    title: string;
    onClose(): void;
}

/** A nested sheet is presented by its parent's modal, so it must not wait for that to close. */
const IsNestedContext = createContext(false);

/** A bottom sheet that is open for as long as it is mounted. Toasts are drawn under it. */
export function Sheet({ title, onClose, children }: PropsWithChildren<SheetProps>) {
    const styles = useStyles(stylesheet);
    const { t } = useWording();
    const { bottom } = useSafeAreaInsets();
    const sheet = useRef<ComponentRef<typeof RawSheet>>(null);
    const isNested = use(IsNestedContext);
    useEffect(() => {
        const present = () => sheet.current?.open();
        return isNested ? present() : enqueueSheet(present);
    }, [isNested]);
    return (
        <RawSheet
            ref={sheet}
            closeOnPressBack
            openDuration={0}
            closeDuration={0}
            onClose={onClose}
            customModalProps={{
                animationType: 'fade',
                statusBarTranslucent: true,
                'aria-label': title,
            }}
            customAvoidingViewProps={{ behavior: 'padding' }}
            customStyles={{ wrapper: styles.shade, container: styles.sheet }}
        >
            <Row style={styles.header}>
                <Text type="section" style={styles.title}>
                    {title}
                </Text>
                <IconButton plain icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }]}
            >
                <IsNestedContext value>{children}</IsNestedContext>
            </ScrollView>
        </RawSheet>
    );
}
