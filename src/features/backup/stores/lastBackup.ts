import * as v from 'valibot';
import { defineSetting, DEVICE_KEY_PREFIX } from '@/services/database/settings';

/** When this device last backed up the whole library. */
export const lastBackupAt = defineSetting(
    `${DEVICE_KEY_PREFIX}lastBackupAt`,
    v.nullable(v.number()),
    null,
);
