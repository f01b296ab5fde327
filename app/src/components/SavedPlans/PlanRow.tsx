import { isDayHike, timetableOf } from '@yamashiori/core/plan/timetable';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { tripLength } from '../../locales/describePlan';
import { useWording } from '../../providers/WordingProvider';
import type { PlanSummary } from '../../storage/plans.storage';
import { useStyles } from '../../theme/useStyles';
import { IconButton } from '../Button/IconButton';
import { Card } from '../Card/Card';
import { CourseFigures } from '../Figures/Figures';
import { Icon } from '../Icon/Icon';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { stylesheet } from './style';

export const PLAN_ACTIONS = [
    { action: 'rename', icon: 'pencil-outline', titleKey: 'planning.list.rename' },
    { action: 'delete', icon: 'trash-can-outline', titleKey: 'common.delete' },
] as const;

export interface PlanChoice {
    action: 'menu' | (typeof PLAN_ACTIONS)[number]['action'];
    plan: PlanSummary;
}

interface PlanRowProps {
    plan: PlanSummary;
    onOpen(id: string): void;
    onChoose(choice: PlanChoice): void;
}

export function PlanRow({ plan, onOpen, onChoose }: PlanRowProps) {
    const wording = useWording();
    const { t, format, names } = wording;
    const styles = useStyles(stylesheet);
    const swipeable = useRef<SwipeableMethods>(null);
    const [swiped, setSwiped] = useState(false);
    const departureAt = Date.parse(plan.departureAt);
    const timetable = timetableOf(plan);
    const length = tripLength(timetable.days.length, isDayHike(timetable), wording);

    const renderActions = () => (
        <View aria-hidden={!swiped} style={styles.actions}>
            {PLAN_ACTIONS.map(({ action, icon, titleKey }) => (
                <Touchable
                    key={action}
                    disabled={!swiped}
                    style={[styles.action, styles[action]]}
                    onPress={() => {
                        swipeable.current?.close();
                        onChoose({ action, plan });
                    }}
                >
                    <Icon name={icon} color="onAction" />
                    <Text type="tag" color="onAction">
                        {t(titleKey)}
                    </Text>
                </Touchable>
            ))}
        </View>
    );

    return (
        <View testID="saved-plan">
            <Swipeable
                ref={swipeable}
                overshootRight={false}
                renderRightActions={renderActions}
                onSwipeableOpenStartDrag={() => setSwiped(true)}
                onSwipeableClose={() => setSwiped(false)}
            >
                {/* The end of a swipe can arrive as a press. */}
                <Card onPress={() => swiped || onOpen(plan.id)}>
                    <Column style={styles.heading}>
                        <Text type="heading">{plan.name}</Text>
                        <Text type="small" color="heading">
                            {format.date(departureAt)} {format.clock(departureAt)} · {length}
                        </Text>
                        <Text type="small" color="muted">
                            {names.course(plan.course)}
                        </Text>
                    </Column>
                    <CourseFigures course={plan.course} />
                </Card>
                <View style={styles.menu}>
                    <IconButton
                        plain
                        icon="dots-vertical"
                        label={t('planning.list.actionsFor', { name: plan.name })}
                        onPress={() => swiped || onChoose({ action: 'menu', plan })}
                    />
                </View>
            </Swipeable>
        </View>
    );
}
