import * as v from 'valibot';
import { defineSetting } from '@/services/database/settings';
import { THEME_CHOICES } from '@/theme/activeTheme';

export const themeChoice = defineSetting('theme', v.picklist(THEME_CHOICES), 'system');
