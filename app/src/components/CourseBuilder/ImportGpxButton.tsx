import { memo, useState } from 'react';
import type { OutsideFile } from '../../interfaces/documents';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { IconButton } from '../Button/IconButton';
import { useAction } from '../Feedback/useAction';
import { GpxSheet } from '../OpenedFile/GpxSheet';

export const ImportGpxButton = memo(function ImportGpxButton() {
    const { t } = useWording();
    const { adapters } = useServices();
    const [file, setFile] = useState<OutsideFile | null>(null);
    const pick = useAction(async () => setFile(await adapters.documents.pick()));
    return (
        <>
            <IconButton
                icon="file-import-outline"
                label={t('trails.builder.importGpx')}
                onPress={pick.run}
            />
            {file && <GpxSheet file={file} onClose={() => setFile(null)} />}
        </>
    );
});
