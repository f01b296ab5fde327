import { faultyFields, NOTICE_LIMITS, SEXES, type Member } from '@yamashiori/core/plan/notice';
import { useState } from 'react';
import { memberTitle } from '../../locales/describePlan';
import { useWording } from '../../providers/WordingProvider';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { ChipChoice } from '../Chip/Chip';
import { TextField } from '../Field/TextField';
import { Column } from '../Layout/Layout';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';
import { Text } from '../Text/Text';

interface MemberCardProps {
    member: Member;
    /** 0 is the leader. */
    index: number;
    /** A missing name is pointed out only once the hiker has asked for the notice. */
    asked: boolean;
    onChange(member: Member): void;
    onRemove(): void;
}

export function MemberCard({ member, index, asked, onChange, onRemove }: MemberCardProps) {
    const wording = useWording();
    const { t } = wording;
    const [removing, setRemoving] = useState(false);
    const title = memberTitle(index, wording);
    const faultOf = (field: 'name' | 'age') =>
        faultyFields(member).includes(field) ? t(`planning.notice.errors.${field}`) : null;
    const bound = (field: Exclude<keyof Member, 'id' | 'sex'>) => ({
        label: t(`planning.notice.fields.${field}`),
        value: member[field],
        maxLength: NOTICE_LIMITS.lineLength,
        onChangeText: (text: string) => onChange({ ...member, [field]: text }),
    });
    return (
        <Card testID="member" title={title}>
            <TextField
                {...bound('name')}
                autoCapitalize="words"
                error={asked ? faultOf('name') : null}
            />
            <TextField {...bound('age')} inputMode="numeric" error={faultOf('age')} />
            <Column gap="xs">
                <Text type="small" color="muted">
                    {t('planning.notice.fields.sex')}
                </Text>
                <ChipChoice
                    label={t('planning.notice.fields.sex')}
                    options={SEXES.map((value) => ({
                        value,
                        title: t(`planning.notice.sexes.${value}`),
                    }))}
                    value={member.sex}
                    onChange={(sex) => onChange({ ...member, sex })}
                />
            </Column>
            <TextField {...bound('phone')} inputMode="tel" />
            <TextField {...bound('address')} />
            <TextField {...bound('contactName')} />
            <TextField {...bound('contactPhone')} inputMode="tel" />
            {index > 0 && (
                <Button
                    kind="plain"
                    icon="account-remove-outline"
                    title={t('planning.notice.removeMember')}
                    onPress={() => setRemoving(true)}
                />
            )}
            {removing && (
                <ConfirmSheet
                    danger
                    title={t('planning.notice.removeMember')}
                    message={t('planning.notice.removeQuestion', { name: member.name || title })}
                    confirmTitle={t('common.delete')}
                    onConfirm={onRemove}
                    onClose={() => setRemoving(false)}
                />
            )}
        </Card>
    );
}
