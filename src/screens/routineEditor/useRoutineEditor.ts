import { type Ref, useEffect, useRef, useState } from 'react';
import { type FieldErrors, type Resolver, useForm, type UseFormReturn } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { formatStopsFirst } from '../../constants/sessionText';
import { useShowToast } from '../../context/ToastContext';
import { needsNotifications } from '../../domain/guard/readiness';
import type { Routine } from '../../domain/routines/routine';
import {
    applyRoutineSettings,
    routineFormSchema,
    type RoutineFormValues,
    type RoutineSettings,
    toFormValues,
} from '../../domain/routines/routineForm';
import { createDefaultRoutine, ROUTINE_TEMPLATES } from '../../domain/routines/templates';
import { useAppStore } from '../../hooks/storeHooks';
import { useAskPermission } from '../../hooks/useAskPermission';
import { useDialogs } from '../../hooks/useDialogs';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useToday } from '../../hooks/useTime';
import { deleteRoutine, saveRoutine } from '../../store/actions/routineActions';
import { releaseDraftSelections } from '../../store/actions/selectionActions';
import { selectLiveSession } from '../../store/selectors';
import type { PermissionName } from '../../store/slices/deviceSlice';
import type { RootRoutes } from '../../types/navigation';

export interface RoutineEditor {
    form: UseFormReturn<RoutineFormValues, unknown, RoutineSettings>;
    /** The routine as it was when the editor opened. */
    original: Routine;
    isNew: boolean;
    /** For `DiscardPrompt`. */
    allowLeavingRef: Ref<() => void>;
    submitForm: () => Promise<void>;
    confirmDelete: () => Promise<void>;
}

// Metro would bundle valibot a second time for the resolver in @hookform/resolvers.
const resolveForm: Resolver<RoutineFormValues, unknown, RoutineSettings> = values => {
    const result = v.safeParse(routineFormSchema, values);
    if (result.success) {
        return { values: result.output, errors: {} };
    }
    const errors = result.issues.map(issue => [v.getDotPath(issue), { type: issue.type, message: issue.message }]);
    return { values: {}, errors: Object.fromEntries(errors) };
};

export function useRoutineEditor({ routineId, template, pickedToken }: RootRoutes['RoutineEditor']): RoutineEditor {
    const { dispatch, getState } = useAppStore();
    const navigation = useRootNavigation();
    const askPermission = useAskPermission();
    const showToast = useShowToast();
    const { askConfirmation } = useDialogs();
    const today = useToday();
    const isNew = routineId === undefined;

    const [original] = useState((): Routine => {
        const { records, device } = getState();
        const saved = records.routines.find(({ id }) => id === routineId);
        return (
            saved ?? {
                ...createDefaultRoutine(createUuid(), device.syncedAt, records.settings.defaultNoise),
                ...(template && ROUTINE_TEMPLATES[template]),
            }
        );
    });
    const [defaultValues] = useState(() => toFormValues(original, today));
    const form = useForm({ defaultValues, resolver: resolveForm });
    const allowLeavingRef = useRef<() => void>(null);
    const closeEditor = (): void => {
        allowLeavingRef.current?.();
        navigation.popTo('Tabs');
    };

    useEffect(() => {
        if (pickedToken !== undefined) {
            form.setValue('selectionToken', pickedToken, { shouldDirty: true });
        }
    }, [form, pickedToken]);

    const askNewlyNeededPermission = async (
        name: PermissionName,
        routine: Routine,
        needsPermission: (routine: Routine) => boolean,
    ): Promise<void> => {
        if (
            needsPermission(routine) &&
            (isNew || !needsPermission(original)) &&
            getState().device[name] === 'notDetermined'
        ) {
            await askPermission(name);
        }
    };

    const saveSettings = async (settings: RoutineSettings): Promise<void> => {
        const routine = applyRoutineSettings(original, settings);
        await dispatch(saveRoutine(routine));
        closeEditor();
        await askNewlyNeededPermission('notifications', routine, needsNotifications);
        await askNewlyNeededPermission('alarms', routine, ({ endAlert }) => endAlert === 'alarm');
    };

    const confirmDelete = async (): Promise<void> => {
        const isRunning = selectLiveSession(getState())?.routineId === original.id;
        const isConfirmed = await askConfirmation({
            title: 'Delete this routine?',
            subject: original.name,
            message: `${isRunning ? `${formatStopsFirst('It')} ` : ''}Its sessions stay in History.`,
            consequence: "This can't be undone.",
            confirmLabel: 'Delete',
        });
        if (isConfirmed) {
            await dispatch(deleteRoutine(original.id));
            closeEditor();
        }
    };

    // A text field with an error takes the focus and scrolls into view. The weekday toggles cannot.
    const reportErrors = ({ repeatDays }: FieldErrors<RoutineFormValues>): void => {
        if (repeatDays) {
            showToast({ message: 'This routine has no repeat days', isError: true });
        }
    };

    useEffect(() => () => dispatch(releaseDraftSelections()), [dispatch]);

    return {
        form,
        original,
        isNew,
        allowLeavingRef,
        submitForm: form.handleSubmit(saveSettings, reportErrors),
        confirmDelete,
    };
}
