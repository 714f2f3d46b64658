import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TemplateName } from '../domain/routines/templates';
import type { SessionRef } from '../domain/sessions/session';

export interface PickRequest {
    currentToken: string | null;
    /** The saved routine that gets the selection. When null, the open editor gets it. */
    routineId: string | null;
}

export type TabRoutes = {
    Home: undefined;
    History: undefined;
    Insights: undefined;
    Settings: undefined;
};

export type RootRoutes = {
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    RoutineEditor: { routineId?: string; template?: TemplateName; pickedToken?: string };
    ScheduleChanges: { routineId: string };
    AccessConsent: { pickRequest?: PickRequest };
    AppPicker: PickRequest;
    ActiveSession: undefined;
    SessionComplete: SessionRef;
    SessionDetail: SessionRef;
    CorrectSleep: SessionRef;
    AddSleep: undefined;
    Tags: undefined;
    Import: { kind: 'history' | 'backup' };
    About: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootRoutes>;
export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
