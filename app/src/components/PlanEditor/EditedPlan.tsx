import type { DraftPlan } from '@yamashiori/core/plan/model';
import { timetableOf, type Timetable } from '@yamashiori/core/plan/timetable';
import { createContext, use, useMemo, type PropsWithChildren } from 'react';

const Context = createContext<{ draft: DraftPlan; timetable: Timetable } | null>(null);

/** Carries each keystroke to the figures that show it, past the cards and rows around them. */
export function EditedPlan({ draft, children }: PropsWithChildren<{ draft: DraftPlan }>) {
    const plan = useMemo(() => ({ draft, timetable: timetableOf(draft) }), [draft]);
    return <Context value={plan}>{children}</Context>;
}

export function useEditedPlan() {
    const plan = use(Context);
    if (!plan) throw new Error('This component needs an EditedPlan above it');
    return plan;
}
