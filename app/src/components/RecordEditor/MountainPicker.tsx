import type { RecordMountain } from '@yamashiori/core/record/model';
import { recordMountainOf, unlistedMountain } from '@yamashiori/core/record/summits';
import { useState } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { useSuggestedMountainsQuery } from '../../store/records.queries';
import { Button } from '../Button/Button';
import { Pending } from '../Feedback/Pending';
import { SearchField } from '../Field/SearchField';
import { Icon } from '../Icon/Icon';
import { MountainRow } from '../ListRow/MountainRow';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';

const SHOWN = 40;

interface MountainPickerProps {
    /** Offers the mountains beside this record's track before anything is typed. */
    recordId: string | undefined;
    chosen: RecordMountain[];
    onPick(mountain: RecordMountain): void;
    onClose(): void;
}

export function MountainPicker({ recordId, chosen, onPick, onClose }: MountainPickerProps) {
    const { t } = useWording();
    const [query, setQuery] = useState('');
    const name = query.trim();
    const found = useSuggestedMountainsQuery({ name, recordId });
    const offered = (found.data ?? [])
        .filter(({ id }) => !chosen.some(({ mountainId }) => mountainId === id))
        .slice(0, SHOWN);

    function pick(mountain: RecordMountain) {
        onPick(mountain);
        onClose();
    }

    return (
        <Sheet title={t('logbook.editor.addMountain')} onClose={onClose}>
            <SearchField
                label={t('logbook.editor.findMountain')}
                value={query}
                onChange={setQuery}
            />
            {found.isError && <Pending query={found} />}
            {name === '' && offered.length > 0 && (
                <Text type="small" color="muted">
                    {t('logbook.editor.nearTrack')}
                </Text>
            )}
            {offered.map((mountain) => (
                <MountainRow
                    key={mountain.id}
                    carded={false}
                    mountain={mountain}
                    trailing={<Icon name="plus" />}
                    onPress={() => pick(recordMountainOf(mountain, true))}
                />
            ))}
            {name !== '' && (
                <Button
                    kind="plain"
                    title={t('logbook.editor.addAsTyped', { name })}
                    onPress={() => pick(unlistedMountain(name, true))}
                />
            )}
        </Sheet>
    );
}
