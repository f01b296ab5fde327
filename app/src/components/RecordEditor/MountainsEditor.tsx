import type { RecordMountain } from '@yamashiori/core/record/model';
import { useState } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { Card } from '../Card/Card';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Toggle } from '../Toggle/Toggle';
import { MountainPicker } from './MountainPicker';

interface MountainFieldsProps {
    mountain: RecordMountain;
    onChange(mountain: RecordMountain): void;
    onRemove(): void;
}

function MountainFields({ mountain, onChange, onRemove }: MountainFieldsProps) {
    const { t, names } = useWording();
    const name = names.mountain(mountain);
    const summitedTitle = t('logbook.editor.summited');
    return (
        <Column>
            <Row>
                <Column fill>
                    <Text type="strong">{name}</Text>
                </Column>
                <IconButton
                    plain
                    icon="close"
                    label={t('logbook.editor.remove', { name })}
                    onPress={onRemove}
                />
            </Row>
            <Toggle
                title={summitedTitle}
                label={`${name}: ${summitedTitle}`}
                value={mountain.summited}
                onChange={(summited) => onChange({ ...mountain, summited })}
            />
        </Column>
    );
}

interface MountainsEditorProps {
    recordId: string | undefined;
    mountains: RecordMountain[];
    onChange(mountains: RecordMountain[]): void;
}

export function MountainsEditor({ recordId, mountains, onChange }: MountainsEditorProps) {
    const { t } = useWording();
    const [picking, setPicking] = useState(false);
    return (
        <Card title={t('logbook.detail.mountains')}>
            {mountains.map((mountain, index) => (
                <MountainFields
                    key={index}
                    mountain={mountain}
                    onChange={(changed) =>
                        onChange(mountains.map((item) => (item === mountain ? changed : item)))
                    }
                    onRemove={() => onChange(mountains.filter((item) => item !== mountain))}
                />
            ))}
            <Button
                kind="outline"
                icon="plus"
                title={t('logbook.editor.addMountain')}
                onPress={() => setPicking(true)}
            />
            {picking && (
                <MountainPicker
                    recordId={recordId}
                    chosen={mountains}
                    onPick={(mountain) => onChange([...mountains, mountain])}
                    onClose={() => setPicking(false)}
                />
            )}
        </Card>
    );
}
