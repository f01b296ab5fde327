import { Keyboard } from 'react-native';
import { useEditedPlan } from './EditedPlan';
import { PlanWarnings } from './PlanWarnings';
import { useHeldWhileTyping } from './useHeldWhileTyping';
import { usePlanEdit } from './usePlanEdit';

export function EditorWarnings() {
    const { draft } = useEditedPlan();
    const edit = usePlanEdit();
    return (
        <PlanWarnings
            itinerary={useHeldWhileTyping(draft)}
            onEdit={(remedy) => {
                Keyboard.dismiss();
                edit(remedy);
            }}
        />
    );
}
