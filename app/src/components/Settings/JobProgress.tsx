import { useWording } from '../../providers/WordingProvider';
import { Button } from '../Button/Button';
import { ProgressBar } from '../Feedback/ProgressBar';
import { Text } from '../Text/Text';

interface JobProgressProps {
    label: string;
    fraction: number;
    onCancel?(): void;
}

export function JobProgress({ label, fraction, onCancel }: JobProgressProps) {
    const { t } = useWording();
    return (
        <>
            <Text>{label}</Text>
            <ProgressBar fraction={fraction} label={label} />
            {onCancel && <Button kind="plain" title={t('common.cancel')} onPress={onCancel} />}
        </>
    );
}
