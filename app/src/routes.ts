import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Landmark } from '@yamashiori/core/course/landmark';
import type { Course } from '@yamashiori/core/course/model';

export type TabRoutes = {
    Climb: undefined;
    Records: undefined;
    Peaks: { listId: string } | undefined;
    Stats: undefined;
    Settings: undefined;
};

export type Routes = {
    Home: NavigatorScreenParams<TabRoutes> | undefined;
    CourseList: { mountainId: string };
    /** `changed` is the catalog's course with another descent. */
    CourseDetail: { courseId: string; changed?: Course };
    /** Returns to Course Detail with `changed`. */
    ChangeDescent: { courseId: string; course: Course };
    TrailSearch: { mountainId?: string } | undefined;
    CourseBuilder: { mountainId?: string; start?: Landmark; end?: Landmark } | undefined;
    Maps: undefined;
    MapDownload: { mountainId: string };
    SavedMap: { areaId: string };
    Weather: { mountainId: string };
    PlanEditor: undefined;
    SavedPlans: undefined;
    ClimbingNotice: undefined;
    /** The check before starting, with the current plan or with none. */
    HikeStart: { withPlan: boolean };
    Hike: undefined;
    Emergency: undefined;
    RecordDetail: { recordId: string };
    RecordEditor: { recordId?: string } | undefined;
    TrimTrack: { recordId: string };
    /** `batchId` is what `services.imports.stage(files)` returned. */
    ImportPreview: { batchId: string };
    PeakMap: { listId: string; search: string; show: 'all' | 'climbed' | 'left' };
    AddPhotos: { recordId: string };
    PhotoViewer: { recordId: string; index: number };
    PhotoScan: undefined;
    HighlightCard: { recordId: string };
    Timelapse: { recordId: string };
    Credits: undefined;
    Licences: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
        interface RootParamList extends Routes {}
    }
}
