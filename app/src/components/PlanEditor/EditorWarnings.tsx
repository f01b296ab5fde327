import type { Itinerary } from '@yamashiori/core/plan/model';
import { memo, useDeferredValue } from 'react';
import { Keyboard } from 'react-native';
import { useEditedPlan } from './EditedPlan';
import { PlanWarnings } from './PlanWarnings';
import { useHeldWhileTyping } from './useHeldWhileTyping';
import { usePlanEdit } from './usePlanEdit';

const EditableWarnings = memo(function EditableWarnings({ itinerary }: { itinerary: Itinerary }) {
    const editPlan = usePlanEdit();
    return (
        <PlanWarnings
            itinerary={itinerary}
            onEdit={(planEdit) => {
                Keyboard.dismiss();
                editPlan(planEdit);
            }}
        />
    );
});

export function EditorWarnings() {
    const { draft } = useEditedPlan();
    const deferredDraft = useDeferredValue(useHeldWhileTyping(draft));
    return <EditableWarnings itinerary={deferredDraft} />;
}
