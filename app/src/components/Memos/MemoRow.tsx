import { decimalDegrees } from '@yamashiori/core/guidance/coordinates';
import type { VoiceMemo } from '@yamashiori/core/record/model';
import { useEffect, useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { useAction } from '../Feedback/useAction';
import { Column, Row } from '../Layout/Layout';
import { Notice } from '../Notice/Notice';
import { Text } from '../Text/Text';
import { memoLength } from './memoLength';

/** It also appears inside a sheet, so it asks and reports in place. */
export function MemoRow({
    memo: { id, at, lat, lon, durationMs, transcript },
}: {
    memo: VoiceMemo;
}) {
    const { memos } = useServices();
    const { t, format } = useWording();
    const [asking, setAsking] = useState(false);
    const play = useAction(() => memos.play(id), { inline: true });
    const transcribe = useAction(() => memos.transcribe(id), { inline: true });
    const remove = useAction(() => memos.remove(id), { inline: true });
    useEffect(() => memos.stopPlaying, [memos]);
    const time = format.clock(at);
    const failure = play.failure ?? transcribe.failure ?? remove.failure;
    return (
        <Column gap="s">
            <Row gap="m">
                <IconButton
                    gloved
                    icon={play.busy ? 'stop' : 'play'}
                    label={t(play.busy ? 'hike.memos.stopPlaying' : 'hike.memos.play', { time })}
                    onPress={play.busy ? memos.stopPlaying : play.run}
                />
                <Column fill>
                    <Text type="strong">
                        {time} <Text color="muted">({memoLength(durationMs)})</Text>
                    </Text>
                    {lat !== null && lon !== null && (
                        <Text selectable type="small" color="muted">
                            {decimalDegrees({ lat, lon })}
                        </Text>
                    )}
                </Column>
                <IconButton
                    plain
                    gloved
                    icon="delete-outline"
                    label={t('hike.memos.remove', { time })}
                    onPress={() => setAsking(true)}
                />
            </Row>
            {transcript === null ? (
                <Button
                    kind="plain"
                    icon="text"
                    title={t('hike.memos.transcribe')}
                    busy={transcribe.busy}
                    onPress={transcribe.run}
                />
            ) : (
                <Text selectable>{transcript}</Text>
            )}
            {asking && (
                <Notice tone="warning" message={t('hike.memos.removeMessage')}>
                    <Row wrap>
                        <Button
                            grow
                            kind="danger"
                            title={t('common.delete')}
                            onPress={remove.run}
                        />
                        <Button
                            grow
                            kind="outline"
                            title={t('common.cancel')}
                            onPress={() => setAsking(false)}
                        />
                    </Row>
                </Notice>
            )}
            {failure && <Notice tone="warning" message={failure} />}
        </Column>
    );
}
