import { useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { PlanSummary } from '../../storage/plans.storage';
import { Button } from '../Button/Button';
import { useAction } from '../Feedback/useAction';
import { TextField } from '../Field/TextField';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';
import { MenuSheet } from '../Sheet/MenuSheet';
import { Sheet } from '../Sheet/Sheet';
import { PLAN_ACTIONS, type PlanChoice } from './PlanRow';

function RenameSheet({ plan, onClose }: { plan: PlanSummary; onClose(): void }) {
    const { t } = useWording();
    const { plans } = useServices();
    const [name, setName] = useState(plan.name);
    const rename = useAction(
        async () => {
            await plans.rename(plan.id, name);
            onClose();
        },
        { inline: true }
    );
    return (
        <Sheet title={t('planning.list.rename')} onClose={onClose}>
            <TextField
                autoFocus
                label={t('planning.save.name')}
                value={name}
                error={rename.failure}
                onChangeText={setName}
                onSubmitEditing={() => void rename.run()}
            />
            <Button title={t('common.save')} busy={rename.busy} onPress={rename.run} />
        </Sheet>
    );
}

interface PlanChoiceSheetProps extends PlanChoice {
    onChoose(choice: PlanChoice | null): void;
}

export function PlanChoiceSheet({ action, plan, onChoose }: PlanChoiceSheetProps) {
    const { t } = useWording();
    const { plans } = useServices();
    const close = () => onChoose(null);
    switch (action) {
        case 'rename':
            return <RenameSheet plan={plan} onClose={close} />;
        case 'delete':
            return (
                <ConfirmSheet
                    danger
                    title={t('planning.list.deleteTitle')}
                    message={t('planning.list.deleteMessage', { name: plan.name })}
                    confirmTitle={t('common.delete')}
                    onConfirm={() => plans.remove(plan.id)}
                    onClose={close}
                />
            );
        case 'menu':
            return (
                <MenuSheet
                    title={plan.name}
                    onClose={close}
                    items={PLAN_ACTIONS.map((item) => ({
                        icon: item.icon,
                        title: t(item.titleKey),
                        danger: item.action === 'delete',
                        onPress: () => onChoose({ action: item.action, plan }),
                    }))}
                />
            );
    }
}
