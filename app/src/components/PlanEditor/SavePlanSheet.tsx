import { MAX_NAME_LENGTH, type DraftPlan } from '@yamashiori/core/plan/model';
import { useState } from 'react';
import type { Wording } from '../../locales/wording';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { useSavedPlansQuery } from '../../store/planning.queries';
import { Button } from '../Button/Button';
import { Pending } from '../Feedback/Pending';
import { useAction } from '../Feedback/useAction';
import { TextField } from '../Field/TextField';
import { Notice } from '../Notice/Notice';
import { Sheet } from '../Sheet/Sheet';
import { useEditedPlan } from './EditedPlan';

interface SavePlanSheetProps {
    onClose(): void;
    onShowPlans(): void;
}

function suggestName({ course }: DraftPlan, { names }: Wording): string {
    return [...names.courseTitle(course)].slice(0, MAX_NAME_LENGTH).join('');
}

export function SavePlanSheet({ onClose, onShowPlans }: SavePlanSheetProps) {
    const { draft } = useEditedPlan();
    const wording = useWording();
    const { t } = wording;
    const { draftPlan } = useServices();
    const query = useSavedPlansQuery();
    const [name, setName] = useState(draft.name ?? suggestName(draft, wording));
    const save = useAction(
        async (asNew: boolean) => {
            await (asNew ? draftPlan.saveAsNew(name) : draftPlan.saveChanges(name));
            onShowPlans();
        },
        { inline: true }
    );
    const sheet = { title: t('planning.save.title'), onClose };
    if (!query.data) {
        return (
            <Sheet {...sheet}>
                <Pending query={query} />
            </Sheet>
        );
    }

    const { plans, limit } = query.data;
    const isNew = draft.planId === null;
    const full = plans.length >= limit;
    return (
        <Sheet {...sheet}>
            {!(full && isNew) && (
                <>
                    <TextField
                        label={t('planning.save.name')}
                        value={name}
                        error={save.failure}
                        selectTextOnFocus
                        onChangeText={setName}
                        onSubmitEditing={() => void save.run(isNew)}
                    />
                    <Button
                        title={isNew ? t('common.save') : t('planning.save.changes')}
                        busy={save.busy}
                        onPress={() => save.run(isNew)}
                    />
                </>
            )}
            {!full && !isNew && (
                <Button
                    kind="outline"
                    title={t('planning.save.asNew')}
                    onPress={() => save.run(true)}
                />
            )}
            {full && (
                <Notice
                    tone="warning"
                    title={t('planning.save.full')}
                    message={t('planning.errors.limit', { limit })}
                >
                    <Button
                        kind="outline"
                        title={t('planning.save.manage')}
                        onPress={onShowPlans}
                    />
                </Notice>
            )}
        </Sheet>
    );
}
