import { useState } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { ListRow } from '../ListRow/ListRow';
import { ListScreen } from '../Screen/Screen';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import licences from './licences.generated.json';

type Entry = (typeof licences.entries)[number];

export function Licences() {
    const { t } = useWording();
    const [openEntry, setOpenEntry] = useState<Entry | null>(null);
    return (
        <>
            <ListScreen
                title={t('safekeeping.credits.licences')}
                data={licences.entries}
                keyExtractor={({ name }) => name}
                renderItem={({ item }) => (
                    <ListRow
                        carded
                        title={item.name}
                        detail={item.licence}
                        onPress={() => setOpenEntry(item)}
                    />
                )}
            />
            {openEntry && (
                <Sheet title={openEntry.name} onClose={() => setOpenEntry(null)}>
                    {openEntry.paragraphIndexes.map((paragraphIndex, position) => (
                        <Text key={position} type="small" selectable>
                            {licences.paragraphs[paragraphIndex]}
                        </Text>
                    ))}
                </Sheet>
            )}
        </>
    );
}
