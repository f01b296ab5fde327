import type { DraftPlan } from '@yamashiori/core/plan/model';
import {
    memberSchema,
    NOTICE_LIMITS,
    type NoticeDetails,
    type Party,
    type TripNotes,
} from '@yamashiori/core/plan/notice';
import { timetableOf } from '@yamashiori/core/plan/timetable';
import { useState } from 'react';
import { planSpan, planTitle } from '../../locales/describePlan';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { useAction } from '../Feedback/useAction';
import { TextField } from '../Field/TextField';
import { Row } from '../Layout/Layout';
import { Notice } from '../Notice/Notice';
import { Screen } from '../Screen/Screen';
import { Text } from '../Text/Text';
import { EquipmentList } from './EquipmentList';
import { EscapeList } from './EscapeList';
import { MemberCard } from './MemberCard';

/** Everything typed is stored at once, so leaving the screen loses nothing. */
export function NoticeForm({ plan, remembered }: { plan: DraftPlan; remembered: NoticeDetails }) {
    const wording = useWording();
    const { t } = wording;
    const { climbingNotice, adapters, events } = useServices();
    const [details, setDetails] = useState(remembered);
    const [asked, setAsked] = useState<'print' | 'share' | null>(null);
    const { party, trip } = details;
    const { members } = party;
    const make = useAction((how: 'print' | 'share') => {
        setAsked(how);
        return climbingNotice[how](plan, details);
    });

    function change(next: NoticeDetails) {
        setDetails(next);
        climbingNotice
            .remember(plan.course.id, next)
            .catch((error: unknown) => events.emit('problem', error));
    }
    const changeParty = (part: Partial<Party>) => change({ trip, party: { ...party, ...part } });
    const partyField = (field: 'club' | 'insurance' | 'colours') => (
        <TextField
            label={t(`planning.notice.fields.${field}`)}
            value={party[field]}
            maxLength={NOTICE_LIMITS.lineLength}
            onChangeText={(text) => changeParty({ [field]: text })}
        />
    );
    const tripField = (field: keyof TripNotes, multiline = false) => (
        <TextField
            label={t(`planning.notice.fields.${field}`)}
            value={trip[field]}
            multiline={multiline}
            maxLength={multiline ? NOTICE_LIMITS.noteLength : NOTICE_LIMITS.lineLength}
            onChangeText={(text) => change({ party, trip: { ...trip, [field]: text } })}
        />
    );

    return (
        <Screen
            title={t('planning.notice.title')}
            footer={
                <Row wrap>
                    {(['print', 'share'] as const).map((how) => (
                        <Button
                            key={how}
                            grow
                            kind={how === 'print' ? 'outline' : 'main'}
                            title={t(`planning.notice.${how}`)}
                            busy={make.busy && asked === how}
                            onPress={() => make.run(how)}
                        />
                    ))}
                </Row>
            }
        >
            <Notice
                tone="warning"
                icon="mailbox-outline"
                title={t('planning.notice.notSubmitted')}
                message={t('planning.notice.howToSubmit')}
            />
            <Card title={planTitle(plan, wording)}>
                <Text>{planSpan(timetableOf(plan), wording)}</Text>
                <Text type="small" color="muted">
                    {t('planning.notice.contents')}
                </Text>
            </Card>
            {members.map((member, index) => (
                <MemberCard
                    key={member.id}
                    member={member}
                    index={index}
                    asked={asked !== null}
                    onChange={(changed) =>
                        changeParty({
                            members: members.map((one) => (one === member ? changed : one)),
                        })
                    }
                    onRemove={() =>
                        changeParty({ members: members.filter((one) => one !== member) })
                    }
                />
            ))}
            <Button
                kind="outline"
                icon="account-plus-outline"
                title={t('planning.notice.addMember')}
                disabled={members.length >= NOTICE_LIMITS.members}
                onPress={() =>
                    changeParty({
                        members: [...members, memberSchema.parse({ id: adapters.ids.uuid() })],
                    })
                }
            />
            <Card title={t('planning.notice.equipment')}>
                <EquipmentList
                    carried={party.equipment}
                    onChange={(equipment) => changeParty({ equipment })}
                />
                {tripField('food')}
                {partyField('colours')}
            </Card>
            <Card title={t('planning.notice.escapes')}>
                <EscapeList course={plan.course} />
                {tripField('escape', true)}
            </Card>
            <Card title={t('planning.notice.other')}>
                {tripField('transport')}
                {partyField('insurance')}
                {partyField('club')}
                {tripField('notes', true)}
            </Card>
            <Text type="small" color="muted">
                {t('planning.notice.required')}
            </Text>
        </Screen>
    );
}
