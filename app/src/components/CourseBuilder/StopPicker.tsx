import type { Landmark } from '@yamashiori/core/course/landmark';
import type { LngLat } from '@yamashiori/core/geo/point';
import { useState } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { SearchField } from '../Field/SearchField';
import { Sheet } from '../Sheet/Sheet';
import { PlaceResults } from '../TrailSearch/PlaceResults';
import type { End } from './useSketch';

const SUGGESTED = {
    start: ['trailhead', 'station', 'ropeway'],
    end: ['summit', 'hut', 'trailhead', 'station', 'ropeway'],
} as const;

interface StopPickerProps {
    end: End;
    near?: LngLat;
    onPick(landmark: Landmark): void;
    onClose(): void;
}

export function StopPicker({ end, near, onPick, onClose }: StopPickerProps) {
    const { t } = useWording();
    const [text, setText] = useState('');
    return (
        <Sheet
            title={t(end === 'start' ? 'trails.builder.pickStart' : 'trails.builder.pickEnd')}
            onClose={onClose}
        >
            <SearchField
                label={t('trails.search.label')}
                placeholder={t('trails.search.placeholder')}
                value={text}
                onChange={setText}
            />
            <PlaceResults
                text={text}
                near={near}
                suggest={SUGGESTED[end]}
                onPick={({ landmark }) => {
                    onClose();
                    onPick(landmark);
                }}
            />
        </Sheet>
    );
}
