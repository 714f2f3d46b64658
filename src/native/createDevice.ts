import * as HealthKit from '@kingstinct/react-native-healthkit';
import * as Notifee from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import * as Nfc from 'react-native-nfc-manager';
import publisherKey from '../assets/publisherKey.json';
import type { Device } from '../device/Device';
import { createAlarms } from './alarms';
import { createAppCatalog } from './android/appCatalog';
import { createUsageReport } from './android/usageReport';
import { createCalendar } from './calendar';
import { createClock } from './clock';
import { createFiles } from './files';
import { createHealthConnect } from './health/healthConnect';
import { createHealthKit } from './health/healthKit';
import { createSystemActivityReport } from './ios/activityReport';
import { createLiveActivity } from './liveActivity';
import { createMotion } from './motion';
import { createAndroidAudioSession, createIosAudioSession } from './noise/audioSessions';
import { createNoisePlayer } from './noise/noisePlayer';
import { startSoundLoop } from './noise/soundLoop';
import { createReminders } from './reminders';
import { createScreenGuard } from './screenGuard';
import NativeAlarms from './specs/NativeAlarms';
import NativeCalendar from './specs/NativeCalendar';
import NativeLiveActivity from './specs/NativeLiveActivity';
import NativeMotion from './specs/NativeMotion';
import NativeScreenGuard from './specs/NativeScreenGuard';
import NativeSystemClock from './specs/NativeSystemClock';
import { createSystem } from './system';
import { createTagReader } from './tagReader';
import ActivityReportView from './views/ActivityReportView';
import Backdrop from './views/Backdrop';
import DateTimePicker from './views/DateTimePicker';

const DATABASE_NAME = 'dusklatch';

/** iOS fails to shield more tokens of one kind than this, and reports no error. */
const IOS_SELECTION_LIMIT = 50;

/** Builds the real adapters. Also runs when Android starts JavaScript for a headless task, with no activity. */
export function createDevice(): Device {
    const isIos = Platform.OS === 'ios';
    const platform = isIos ? 'ios' : 'android';
    const clock = createClock(NativeSystemClock);
    const storage = createAsyncStorage(DATABASE_NAME);
    const guard = createScreenGuard(NativeScreenGuard, isIos ? IOS_SELECTION_LIMIT : null);
    const audioSession = isIos ? createIosAudioSession(clock) : createAndroidAudioSession();

    return {
        activityReport: isIos ? createSystemActivityReport(guard) : createUsageReport({ storage, clock }),
        alarms: createAlarms(NativeAlarms),
        appCatalog: isIos ? null : createAppCatalog(),
        calendar: createCalendar(NativeCalendar),
        clock,
        files: createFiles(),
        guard,
        health: isIos ? createHealthKit(HealthKit) : createHealthConnect(HealthConnect),
        liveActivity: createLiveActivity(NativeLiveActivity),
        motion: createMotion(NativeMotion),
        noise: createNoisePlayer({ clock, session: audioSession, startLoop: startSoundLoop }),
        reminders: createReminders(Notifee, { clock, storage, platform }),
        storage,
        system: createSystem(platform),
        tagReader: createTagReader(Nfc, { clock, platform }),
        tagPublicKey: publisherKey,
        views: { DateTimePicker, Backdrop, ActivityReportView: isIos ? ActivityReportView : null },
    };
}
