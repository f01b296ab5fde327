import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '../../providers/WordingProvider';
import type { TabRoutes } from '../../routes';
import { useColors, useStyles } from '../../theme/useStyles';
import { Climb } from '../Climb/Climb';
import { Icon, type IconName } from '../Icon/Icon';
import { Peaks } from '../Peaks/Peaks';
import { Records } from '../Records/Records';
import { Settings } from '../Settings/Settings';
import { Stats } from '../Stats/Stats';
import { guardScreen } from './CrashGuard';
import { stylesheet, TAB_BAR_HEIGHT } from './style';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, IconName> = {
    Climb: 'hiking',
    Records: 'notebook-outline',
    Peaks: 'image-filter-hdr',
    Stats: 'chart-bar',
    Settings: 'cog-outline',
};

export function HomeTabs() {
    const { t } = useWording();
    const styles = useStyles(stylesheet);
    const colors = useColors();
    const { bottom } = useSafeAreaInsets();
    return (
        <Tab.Navigator
            screenLayout={guardScreen}
            screenOptions={({ route }) => ({
                headerShown: false,
                title: t(`common.tabs.${route.name}`),
                tabBarIcon: ({ focused }) => (
                    <Icon
                        name={ICONS[route.name]}
                        size={26}
                        color={focused ? 'activeTab' : 'onPrimary'}
                    />
                ),
                tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + bottom }],
                tabBarLabelStyle: styles.tabLabel,
                tabBarLabelPosition: 'below-icon',
                tabBarAllowFontScaling: false,
                tabBarActiveTintColor: colors.activeTab,
                tabBarInactiveTintColor: colors.onPrimary,
                tabBarHideOnKeyboard: true,
            })}
        >
            <Tab.Screen name="Climb" getComponent={() => Climb} />
            <Tab.Screen name="Records" getComponent={() => Records} />
            <Tab.Screen name="Peaks" getComponent={() => Peaks} />
            <Tab.Screen name="Stats" getComponent={() => Stats} />
            <Tab.Screen name="Settings" getComponent={() => Settings} />
        </Tab.Navigator>
    );
}
