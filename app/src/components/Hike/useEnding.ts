import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../providers/ServicesProvider';
import { useAppDispatch } from '../../store/app.store';
import { upgradeOffered } from '../../store/upgrade.reducer';

/** The two ends of a hike, each with the screen that follows it. */
export function useEnding() {
    const { hike } = useServices();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    return {
        async finish() {
            const { id: recordId, state } = await hike.finish();
            navigation.reset({
                index: 1,
                routes: [
                    { name: 'Home', params: { screen: 'Records' } },
                    { name: 'RecordDetail', params: { recordId } },
                ],
            });
            if (state === 'draft') dispatch(upgradeOffered('records'));
        },
        async discard() {
            await hike.discard();
            navigation.reset({ index: 0, routes: [{ name: 'Home' }] });
        },
    };
}
