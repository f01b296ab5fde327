import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';

/** Asks before the screen is left with changes that have not been saved. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }) {
    const { t } = useWording();
    const navigation = useNavigation();
    const [leaving, setLeaving] = useState<NavigationAction | null>(null);
    usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
    return (
        leaving && (
            <ConfirmSheet
                danger
                title={t('logbook.editor.discardTitle')}
                message={t('logbook.editor.discardMessage')}
                confirmTitle={t('logbook.editor.discard')}
                onConfirm={() => navigation.dispatch(leaving)}
                onClose={() => setLeaving(null)}
            />
        )
    );
}
