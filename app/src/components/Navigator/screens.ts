import type { ComponentType } from 'react';
import type { Routes, ScreenProps } from '../../routes';
import { ChangeDescent } from '../ChangeDescent/ChangeDescent';
import { ClimbingNotice } from '../ClimbingNotice/ClimbingNotice';
import { CourseBuilder } from '../CourseBuilder/CourseBuilder';
import { CourseDetail } from '../CourseDetail/CourseDetail';
import { CourseList } from '../CourseList/CourseList';
import { Credits } from '../Credits/Credits';
import { Emergency } from '../Emergency/Emergency';
import { HighlightCard } from '../HighlightCard/HighlightCard';
import { Hike } from '../Hike/Hike';
import { HikeStart } from '../HikeStart/HikeStart';
import { ImportPreview } from '../ImportPreview/ImportPreview';
import { Licences } from '../Licences/Licences';
import { MapDownload } from '../Maps/MapDownload';
import { Maps } from '../Maps/Maps';
import { SavedMap } from '../Maps/SavedMap';
import { PeakMap } from '../Peaks/PeakMap';
import { PhotoScan } from '../PhotoScan/PhotoScan';
import { PlanEditor } from '../PlanEditor/PlanEditor';
import { RecordDetail } from '../RecordDetail/RecordDetail';
import { RecordEditor } from '../RecordEditor/RecordEditor';
import { AddPhotos } from '../RecordPhotos/AddPhotos';
import { PhotoViewer } from '../RecordPhotos/PhotoViewer';
import { SavedPlans } from '../SavedPlans/SavedPlans';
import { Timelapse } from '../Timelapse/Timelapse';
import { TrailSearch } from '../TrailSearch/TrailSearch';
import { TrimTrack } from '../TrimTrack/TrimTrack';
import { Weather } from '../Weather/Weather';
import { HomeTabs } from './HomeTabs';

/** Metro inlines requires, so a screen's code first runs when its function here is called. */
export const SCREENS: { [Name in keyof Routes]: () => ComponentType<ScreenProps<Name>> } = {
    Home: () => HomeTabs,
    ChangeDescent: () => ChangeDescent,
    ClimbingNotice: () => ClimbingNotice,
    CourseBuilder: () => CourseBuilder,
    CourseDetail: () => CourseDetail,
    CourseList: () => CourseList,
    Credits: () => Credits,
    Emergency: () => Emergency,
    HighlightCard: () => HighlightCard,
    Hike: () => Hike,
    HikeStart: () => HikeStart,
    ImportPreview: () => ImportPreview,
    Licences: () => Licences,
    MapDownload: () => MapDownload,
    Maps: () => Maps,
    SavedMap: () => SavedMap,
    PeakMap: () => PeakMap,
    PhotoScan: () => PhotoScan,
    PlanEditor: () => PlanEditor,
    RecordDetail: () => RecordDetail,
    RecordEditor: () => RecordEditor,
    AddPhotos: () => AddPhotos,
    PhotoViewer: () => PhotoViewer,
    SavedPlans: () => SavedPlans,
    Timelapse: () => Timelapse,
    TrailSearch: () => TrailSearch,
    TrimTrack: () => TrimTrack,
    Weather: () => Weather,
};
