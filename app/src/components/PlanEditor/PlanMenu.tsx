import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { IconButton } from '../Button/IconButton';
import { useAction } from '../Feedback/useAction';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';
import { MenuSheet } from '../Sheet/MenuSheet';
import { useEditedPlan } from './EditedPlan';

export function PlanMenu() {
    const { unsaved } = useEditedPlan().draft;
    const { t } = useWording();
    const navigation = useNavigation();
    const { draftPlan } = useServices();
    const [sheet, setSheet] = useState<'menu' | 'close' | null>(null);
    async function closePlan() {
        await draftPlan.close();
        navigation.goBack();
    }
    const closeAtOnce = useAction(closePlan);
    return (
        <>
            <IconButton
                icon="dots-horizontal"
                label={t('planning.editor.more')}
                onPress={() => setSheet('menu')}
            />
            {sheet === 'menu' && (
                <MenuSheet
                    title={t('planning.editor.title')}
                    onClose={() => setSheet(null)}
                    items={[
                        {
                            icon: 'file-document-outline',
                            title: t('planning.notice.title'),
                            onPress: () => navigation.navigate('ClimbingNotice'),
                        },
                        {
                            icon: 'bookmark-multiple-outline',
                            title: t('planning.list.title'),
                            onPress: () =>
                                navigation.navigate('SavedPlans', undefined, { pop: true }),
                        },
                        {
                            icon: 'close-circle-outline',
                            title: t('planning.editor.close'),
                            onPress: unsaved ? () => setSheet('close') : closeAtOnce.run,
                        },
                    ]}
                />
            )}
            {sheet === 'close' && (
                <ConfirmSheet
                    danger
                    title={t('planning.kept.discardTitle')}
                    message={t('planning.editor.closeQuestion')}
                    confirmTitle={t('planning.kept.discard')}
                    onConfirm={closePlan}
                    onClose={() => setSheet(null)}
                />
            )}
        </>
    );
}
