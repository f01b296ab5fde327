import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { HikeView } from '../../services/hike/hikeView';
import { useAccessQuery } from '../../store/hike.queries';
import { useStyles } from '../../theme/useStyles';
import { showToast } from '../Feedback/Toasts';
import { useAction } from '../Feedback/useAction';
import { Row } from '../Layout/Layout';
import { ActionTile, type ActionTileProps } from './ActionTile';
import { stylesheet } from './style';

type MarkTileProps = Omit<ActionTileProps, 'onPress'> & { mark(): Promise<string | void> };

/** Makes a mark, and confirms it to a gloved hand and in words. */
function MarkTile({ mark, ...tile }: MarkTileProps) {
    const { vibrator } = useServices().adapters;
    const { run } = useAction(async () => {
        const confirmation = await mark();
        if (confirmation) showToast(confirmation);
        await vibrator.confirm().catch(() => undefined);
    });
    return <ActionTile {...tile} onPress={run} />;
}

export function Actions({ hike: { route, guidance }, onMemo }: { hike: HikeView; onMemo(): void }) {
    const styles = useStyles(stylesheet);
    const { hike, adapters } = useServices();
    const { t, format, names } = useWording();
    const microphone = useAccessQuery().data?.microphone;

    async function checkpoint() {
        const reached = await hike.markCheckpoint();
        if (!reached) return undefined;
        const name = names.place(reached.checkpoint);
        return t('hike.marked.checkpoint', { name, time: format.clock(reached.at) });
    }

    async function summit() {
        const mountain = await hike.markSummit();
        const parts = { name: names.mountain(mountain), time: format.clock(mountain.summitAt) };
        return t(mountain.name ? 'hike.marked.namedSummit' : 'hike.marked.summit', parts);
    }

    async function descent() {
        await hike.markDescent();
        return t('hike.marked.descent', { time: format.clock(adapters.clock.now()) });
    }

    return (
        <Row wrap style={styles.actions}>
            {route?.atHand && (
                <MarkTile
                    icon="map-marker-check"
                    title={t('hike.buttons.checkpoint')}
                    label={t('hike.buttons.checkpointLabel', { name: names.place(route.atHand) })}
                    mark={checkpoint}
                />
            )}
            <MarkTile icon="flag-variant" title={t('hike.actions.summit')} mark={summit} />
            <MarkTile icon="slope-downhill" title={t('hike.actions.descent')} mark={descent} />
            {guidance.pause ? (
                <MarkTile
                    lit
                    icon="play"
                    title={t('hike.actions.resume')}
                    key="resume"
                    mark={hike.resume}
                />
            ) : (
                <MarkTile icon="pause" title={t('hike.buttons.rest')} mark={hike.rest} />
            )}
            {microphone !== 'denied' && (
                <ActionTile icon="microphone" title={t('hike.buttons.memo')} onPress={onMemo} />
            )}
        </Row>
    );
}
