import { useWording } from '../../providers/WordingProvider';
import { Button } from '../Button/Button';
import { useAction } from '../Feedback/useAction';
import { Notice } from '../Notice/Notice';
import { Text } from '../Text/Text';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps {
    message: string;
    confirmTitle: string;
    danger?: boolean;
    /** The sheet closes once this succeeds, and shows the failure if it does not. */
    onConfirm(): unknown;
}

export function ConfirmSheet({
    title,
    message,
    confirmTitle,
    danger,
    onConfirm,
    onClose,
}: ConfirmSheetProps) {
    const { t } = useWording();
    const confirm = useAction(
        async () => {
            await onConfirm();
            onClose();
        },
        { inline: true }
    );
    return (
        <Sheet title={title} onClose={onClose}>
            <Text>{message}</Text>
            {confirm.failure && <Notice tone="danger" message={confirm.failure} />}
            <Button
                title={confirmTitle}
                kind={danger ? 'danger' : 'main'}
                busy={confirm.busy}
                onPress={confirm.run}
            />
            <Button title={t('common.cancel')} kind="plain" onPress={onClose} />
        </Sheet>
    );
}
