import { createAction } from '@reduxjs/toolkit';
import type { Changes } from '../persistence/changes';

/** Brings the state in line with records that were loaded or saved. */
export const changesApplied = createAction<Changes>('changesApplied');

export const allDataDeleted = createAction('allDataDeleted');
