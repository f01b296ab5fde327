import type { RecordMountain } from '@yamashiori/core/record/model';
import { useState } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { Card } from '../Card/Card';
import { Column, Row } from '../Layout/Layout';
import { useLargeText } from '../Records/useLargeText';
import { Toggle } from '../Toggle/Toggle';
import { MountainPicker } from './MountainPicker';
import { stylesheet } from './style';

interface MountainsEditorProps {
    recordId: string | undefined;
    mountains: RecordMountain[];
    onChange(mountains: RecordMountain[]): void;
}

export function MountainsEditor({ recordId, mountains, onChange }: MountainsEditorProps) {
    const { t, names } = useWording();
    const styles = useStyles(stylesheet);
    const isLarge = useLargeText();
    const [picking, setPicking] = useState(false);
    return (
        <Card title={t('logbook.detail.mountains')}>
            {mountains.map((mountain, index) => (
                <Row key={index} wrap={isLarge} style={styles.mountain}>
                    <Column fill={!isLarge} style={isLarge && styles.wholeLine}>
                        <Toggle
                            title={names.mountain(mountain)}
                            detail={t(
                                mountain.summited
                                    ? 'logbook.editor.summited'
                                    : 'logbook.detail.notSummited'
                            )}
                            value={mountain.summited}
                            onChange={(summited) =>
                                onChange(
                                    mountains.map((one) =>
                                        one === mountain ? { ...one, summited } : one
                                    )
                                )
                            }
                        />
                    </Column>
                    <IconButton
                        plain
                        icon="close"
                        label={t('logbook.editor.remove', { name: names.mountain(mountain) })}
                        onPress={() => onChange(mountains.filter((one) => one !== mountain))}
                    />
                </Row>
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
