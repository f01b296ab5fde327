import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { OutsideFile } from '../../interfaces/documents';
import { useServices } from '../../providers/ServicesProvider';
import { GpxSheet } from './GpxSheet';

/** Asks what to do with a GPX file that another app has opened in ours. */
export function OpenedFile() {
    const { adapters, imports } = useServices();
    const { navigate } = useNavigation();
    const [opened, setOpened] = useState<{ key: string; file: OutsideFile } | null>(null);
    useEffect(
        () => adapters.documents.onOpened((file) => setOpened({ key: adapters.ids.uuid(), file })),
        [adapters]
    );
    if (!opened) return null;
    return (
        <GpxSheet
            key={opened.key}
            file={opened.file}
            onClose={() => setOpened(null)}
            onAddToLogbook={() => {
                setOpened(null);
                navigate('ImportPreview', { batchId: imports.stage([opened.file]) });
            }}
        />
    );
}
