import type { Calendar } from '../device/Calendar';
import { idSchema } from '../domain/fieldSchemas';
import { createPermission } from './permission';
import type { Spec } from './specs/NativeCalendar';
import { parseNullable } from './validation';

export function createCalendar(nativeCalendar: Spec): Calendar {
    return {
        ...createPermission(nativeCalendar),
        addEvent: async ({ name, actualStart, end }) =>
            parseNullable(idSchema, await nativeCalendar.addEvent(name, actualStart, end)),
    };
}
