import * as v from 'valibot';
import { defineSetting } from '@/services/database/settings';

export const snapsToText = defineSetting('snapsToText', v.boolean(), true);
