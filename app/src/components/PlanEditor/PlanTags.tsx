import type { PropsWithChildren } from 'react';
import { tripLength } from '../../locales/describePlan';
import { useWording } from '../../providers/WordingProvider';
import { Row } from '../Layout/Layout';
import { Tag } from '../Tag/Tag';

export interface PlanTagsProps {
    days: number;
    isDayHike: boolean;
    saved: boolean;
}

export function PlanTags({ days, isDayHike, saved, children }: PropsWithChildren<PlanTagsProps>) {
    const wording = useWording();
    const { t } = wording;
    return (
        <Row wrap gap="xs">
            <Tag title={tripLength(days, isDayHike, wording)} />
            {saved ? (
                <Tag tone="good" icon="check" title={t('planning.editor.saved')} />
            ) : (
                <Tag icon="pencil-outline" title={t('planning.editor.notSaved')} />
            )}
            {children}
        </Row>
    );
}
