import type { GuidanceEvent } from '@yamashiori/core/guidance/events';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { alertFor } from '../../services/hike/alertWording';
import type { HikeView } from '../../services/hike/hikeView';
import { useAppSelector } from '../../store/app.store';
import { Button } from '../Button/Button';
import { showToast } from '../Feedback/Toasts';
import { useAction } from '../Feedback/useAction';
import { Row } from '../Layout/Layout';
import { Notice } from '../Notice/Notice';
import type { SheetName } from './HikeSheet';

type Answer = [title: string, act: () => unknown];

const TONES: { [Type in GuidanceEvent['type']]?: 'danger' | 'info' } = {
    'off-route': 'danger',
    sunset: 'danger',
    'turn-back-time': 'danger',
    'side-trip': 'info',
    'night-stop': 'info',
    arrived: 'info',
};

function AnswerButton({ answer: [title, act] }: { answer: Answer }) {
    const { run, busy } = useAction(act);
    return <Button gloved grow kind="outline" title={title} busy={busy} onPress={run} />;
}

interface ConcernProps {
    event: GuidanceEvent;
    hike: HikeView;
    onOpen(sheet: SheetName): void;
}

/** An alert as a banner, with the hiker's possible answers. */
export function Concern({ event, hike: view, onOpen }: ConcernProps) {
    const { hike, settings } = useServices();
    const wording = useWording();
    const { t } = wording;
    const powerSaving = useAppSelector((state) => state.settings.powerSaving);
    const alert = alertFor(wording, event, view.now, view.guidance.offeredTripId);
    if (!alert) return null;

    const confirmRoute = () => showToast(t('hike.marked.rerouted'));
    const dismiss: Answer = [t('hike.buttons.dismiss'), () => hike.dismiss(event.type)];
    const goBack: Answer = [t('hike.goBack.title'), () => onOpen('goBack')];
    const mute: Answer = [t('hike.actions.mute'), hike.muteDetour];
    const addTrail: Answer = [
        t('hike.buttons.addTrail'),
        () => hike.addThisTrail().then(confirmRoute),
    ];
    const savePower: Answer = [
        t('hike.actions.savePower'),
        () => settings.update({ powerSaving: true }).then(dismiss[1]),
    ];
    const answers: { [Type in GuidanceEvent['type']]?: Answer[] } = {
        'off-route': view.guidance.deviation.off?.muted ? [addTrail] : [addTrail, mute],
        'side-trip': [
            [t('hike.actions.extend'), () => hike.extend().then(confirmRoute)],
            [t('hike.buttons.no'), hike.declineSideTrip],
        ],
        sunset: [goBack, dismiss],
        'turn-back-time': [goBack, dismiss],
        'wrong-way': [
            [t('hike.buttons.reverse'), () => hike.reverseRoute().then(confirmRoute)],
            goBack,
        ],
        'night-stop': [[t('hike.actions.night'), hike.stopForNight]],
        'in-vehicle': [[t('hike.finish.save'), () => onOpen('finish')], dismiss],
        'low-battery': powerSaving ? [dismiss] : [savePower, dismiss],
    };
    const offered = answers[event.type];
    return (
        <Notice tone={TONES[event.type] ?? 'warning'} title={alert.title} message={alert.body}>
            {offered && (
                <Row wrap>
                    {offered.map((answer) => (
                        <AnswerButton key={answer[0]} answer={answer} />
                    ))}
                </Row>
            )}
        </Notice>
    );
}
